import { serve } from './serve';
import { readSettings } from './settings/read-settings';

await serve(() => readSettings(process.env));
