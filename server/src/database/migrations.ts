import { Accounts1800000001000 } from '../migrations/1800000001000-accounts';
import { Push1800000001100 } from '../migrations/1800000001100-push';
import { Postcodes1800000002000 } from '../migrations/1800000002000-postcodes';
import { Vendors1800000002100 } from '../migrations/1800000002100-vendors';
import { Menus1800000002200 } from '../migrations/1800000002200-menus';
import { Sessions1800000002300 } from '../migrations/1800000002300-sessions';
import { ListingChanges1800000002400 } from '../migrations/1800000002400-listing-changes';
import { Orders1800000003000 } from '../migrations/1800000003000-orders';
import { Alerts1800000004000 } from '../migrations/1800000004000-alerts';

// prettier-ignore
export const MIGRATIONS = [
  Accounts1800000001000,
  Push1800000001100,
  Postcodes1800000002000,
  Vendors1800000002100,
  Menus1800000002200,
  Sessions1800000002300,
  ListingChanges1800000002400,
  Orders1800000003000,
  Alerts1800000004000,
];
