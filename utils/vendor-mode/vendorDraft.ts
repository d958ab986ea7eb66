import type { VendorInput } from '@trundle/shared/api/trader';
import { FIELDS } from '@trundle/shared/fields';
import { formatPhone } from '@trundle/shared/fields/contact';
import { clean } from '../clean';
import { PRICE_OR_FREE, formatPriceInput } from './priceInput';

/** The vendor form's values. */
export type VendorDraft = ReturnType<typeof toVendorDraft>;

export const toVendorDraft = (vendor: VendorInput) => ({
  name: vendor.name,
  description: vendor.description,
  cuisines: vendor.cuisines,
  phone: formatPhone(vendor.phone),
  crossContact: vendor.crossContact,
  deliveryEnabled: vendor.deliveryEnabled,
  deliveryRadiusKm: String(vendor.deliveryRadiusKm),
  deliveryFeePence: formatPriceInput(vendor.deliveryFeePence),
  minOrderPence: formatPriceInput(vendor.minOrderPence),
  prepMinutes: String(vendor.prepMinutes),
  isIndependent: vendor.isIndependent,
  active: vendor.active,
  autoAcceptAdvance: vendor.autoAcceptAdvance,
});

export const NEW_VENDOR: VendorInput = {
  name: '',
  description: '',
  cuisines: [],
  phone: '',
  crossContact: '',
  deliveryEnabled: false,
  deliveryRadiusKm: 3,
  deliveryFeePence: 0,
  minOrderPence: 0,
  prepMinutes: 15,
  isIndependent: true,
  active: true,
  autoAcceptAdvance: false,
};

/** Hidden delivery fields are not validated, so an invalid one falls back to its `saved` value. */
export const toVendorInput = (draft: VendorDraft, saved: VendorInput): VendorInput => ({
  ...draft,
  name: clean(FIELDS.name, draft.name),
  description: clean(FIELDS.description, draft.description),
  phone: clean(FIELDS.phone, draft.phone),
  crossContact: clean(FIELDS.crossContact, draft.crossContact),
  deliveryRadiusKm: FIELDS.deliveryRadiusKm(draft.deliveryRadiusKm).value ?? saved.deliveryRadiusKm,
  deliveryFeePence: PRICE_OR_FREE(draft.deliveryFeePence).value ?? saved.deliveryFeePence,
  minOrderPence: clean(PRICE_OR_FREE, draft.minOrderPence),
  prepMinutes: clean(FIELDS.prepMinutes, draft.prepMinutes),
});
