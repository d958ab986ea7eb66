import { clockTime, day, instant } from './fields/clock';
import { emailedCode, orderReference } from './fields/codes';
import { email, phone, postcode } from './fields/contact';
import { decimal, degrees, money, whole } from './fields/numbers';
import { optional } from './fields/rule';
import { text } from './fields/text';
import { LIMITS } from './limits';

/** Each input's rule, declared once for the app's forms and the server's DTOs. */
export const FIELDS = {
  name: text({ max: LIMITS.name, missing: 'Enter a name' }),
  description: text({ max: LIMITS.description, multiline: true }),
  crossContact: text({
    max: LIMITS.description,
    multiline: true,
    missing: 'Say how allergens are handled in your kitchen',
  }),
  note: text({ max: LIMITS.note, multiline: true }),
  reason: text({ max: LIMITS.reason, missing: 'Give the customer a reason' }),
  search: text({ max: LIMITS.query }),
  place: text({ max: LIMITS.pastedAddress, missing: 'Enter a postcode or town' }),
  addressLine: text({ max: LIMITS.addressLine, missing: 'Enter the first line of the address' }),
  town: text({ max: LIMITS.name, missing: 'Enter a town' }),
  postcode,
  email,
  phone,
  emailedCode,
  orderReference,
  day,
  clockTime,
  instant,
  lat: degrees(90),
  lng: degrees(180),
  price: money(LIMITS.pricePence),
  quantity: whole(1, LIMITS.quantity),
  choices: whole(0, LIMITS.optionsPerGroup),
  portionsLeft: optional(whole(0, LIMITS.portions)),
  ordersPerSlot: optional(whole(1, LIMITS.ordersPerSlot)),
  prepMinutes: whole(0, LIMITS.prepMinutes),
  pauseMinutes: whole(0, LIMITS.pauseMinutes),
  weeks: whole(1, LIMITS.repeatWeeks),
  deliveryRadiusKm: decimal(0.1, LIMITS.deliveryRadiusKm),
  searchRadiusKm: decimal(0.1, LIMITS.wideSearchRadiusKm),
  alertRadiusKm: whole(LIMITS.minAlertRadiusKm, LIMITS.maxAlertRadiusKm),
};
