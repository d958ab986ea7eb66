import { accounts } from './accounts';
import { catalogue } from './catalogue';
import { ordering } from './ordering';
import { againstBoth } from './sides';

againstBoth(accounts, catalogue, ordering);
