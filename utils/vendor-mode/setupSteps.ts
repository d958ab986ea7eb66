import type { Menu } from '@trundle/shared/api/menu';
import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { LIMITS } from '@trundle/shared/limits';
import { isItemOnSale, itemsOf } from '@trundle/shared/menuRules';
import { isListed } from '@trundle/shared/trading';
import { listDrafts } from './saleState';

/** An unmet requirement, with the button label and the screen that resolve it. */
interface SetupTask {
  detail: string;
  label: string;
  screen: 'VendorProfile' | 'ItemEditor' | 'OwnChart' | 'Rush' | 'SessionEditor' | 'Sessions';
}

function getProfileTask(vendor?: Vendor): SetupTask | null {
  if (vendor?.active) return null;
  return vendor
    ? {
        detail: "You're closed down. Turn on “In business” to reopen.",
        label: 'Reopen',
        screen: 'VendorProfile',
      }
    : {
        detail: 'Your name, what you cook and how you take orders.',
        label: 'Create your profile',
        screen: 'VendorProfile',
      };
}

function getMenuTask(menu?: Menu): SetupTask | null {
  if (!menu || itemsOf(menu).length === 0)
    return {
      detail: 'At least one dish, with its price and allergens.',
      label: 'Add your first dish',
      screen: 'ItemEditor',
    };
  if (itemsOf(menu).some(isItemOnSale)) return null;
  return listDrafts(menu).length > 0
    ? {
        detail: 'Nothing is on sale until its allergens are declared.',
        label: 'Declare allergens',
        screen: 'OwnChart',
      }
    : { detail: 'Everything is sold out.', label: 'Put dishes back on', screen: 'Rush' };
}

function getSessionTask(sessions: TradingSession[], now: number): SetupTask | null {
  if (sessions.some(session => session.acceptingOrders && isListed(session, now))) return null;
  return sessions.length > 0
    ? {
        detail: `None is accepting orders in the next ${LIMITS.daysAhead} days.`,
        label: 'Check your sessions',
        screen: 'Sessions',
      }
    : {
        detail: "Where and when you'll next be trading.",
        label: 'Add a session',
        screen: 'SessionEditor',
      };
}

interface SetupState {
  vendor: Vendor;
  menu: Menu;
  sessions: TradingSession[];
}

export type SetupStep = ReturnType<typeof listSetupSteps>[number];

/** The prerequisites for taking orders. `task` is null for a completed step. */
export const listSetupSteps = (
  { vendor, menu, sessions = [] }: Partial<SetupState>,
  now: number,
) => [
  { title: 'Your profile', task: getProfileTask(vendor) },
  { title: 'Your menu', task: getMenuTask(menu) },
  { title: 'A trading session', task: getSessionTask(sessions, now) },
];
