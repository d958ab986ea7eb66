import type { AllergenCode, AllergenInfo } from '../allergens';
import type { MenuItem, MenuOption } from '../api/menu';
import type { TradingSession, Vendor } from '../api/vendors';
import { KM_PER_DEGREE_LAT } from '../distance';

export const NONE: AllergenInfo = { contains: [], mayContain: [], none: true };

export const declares = (contains: AllergenCode[], mayContain: AllergenCode[] = []) => ({
  contains,
  mayContain,
  none: false,
});

/** A winter Friday, when London reads the same as UTC. */
export const at = (time: string) => new Date(`2027-01-08T${time}Z`).toISOString();

const EXTRAS = [
  { id: 'guacamole', name: 'Guacamole', pricePence: 150, allergens: NONE },
  { id: 'satay', name: 'Satay', pricePence: 100, allergens: declares(['peanuts', 'sesame']) },
  { id: 'no-cheese', name: 'No cheese', pricePence: 0, allergens: NONE },
];

type TacoEdit = Partial<MenuItem> & { minChoices?: number; satay?: Partial<MenuOption> };

export const taco = ({ minChoices = 0, satay, ...given }: TacoEdit = {}): MenuItem => ({
  id: 'taco',
  sectionId: 'mains',
  name: 'Taco',
  description: '',
  pricePence: 700,
  allergens: declares(['milk']),
  soldOut: false,
  portionsLeft: null,
  revision: 1,
  groups: [
    {
      id: 'extras',
      name: 'Extras',
      minChoices,
      maxChoices: 2,
      options: EXTRAS.map(each => ({ ...each, soldOut: false, ...(each.id === 'satay' && satay) })),
    },
  ],
  ...given,
});

export const VENDOR = {
  name: 'Test Van',
  active: true,
  prepMinutes: 15,
  pausedUntil: null,
  minOrderPence: 0,
  deliveryEnabled: true,
  deliveryRadiusKm: 3,
  deliveryFeePence: 250,
} as Vendor;

export const SESSION: TradingSession = {
  id: 'friday',
  vendorId: 'van',
  placeLabel: 'Market Square',
  postcode: null,
  lat: 53,
  lng: -2,
  startsAt: at('12:00'),
  endsAt: at('14:00'),
  acceptingOrders: true,
};

export const kmNorth = (km: number) => ({
  lat: SESSION.lat + km / KM_PER_DEGREE_LAT,
  lng: SESSION.lng,
});
