import { serve } from '../../server/src/serve';
import { readSettings } from '../../server/src/settings/read-settings';

// A phone on the same network needs plain HTTP beyond loopback, which no production setting allows.
await serve(() => {
  const settings = readSettings(process.env);
  const reachable = (url: string) => url.replace('127.0.0.1', process.env.NETWORK_ADDRESS!);
  const switchUrl = reachable(settings.payments.url);
  return {
    ...settings,
    host: process.env.NETWORK_HOST!,
    publicUrl: reachable(settings.publicUrl),
    payments: { ...settings.payments, url: switchUrl, publicUrl: switchUrl },
  };
});
