import type { Vendor, VendorSummary } from '@trundle/shared/api/vendors';
import { isoTime, buildJsonObject } from '../database/json.sql';

const SUMMARY_KEYS: (keyof VendorSummary)[] = [
  'id',
  'name',
  'description',
  'cuisines',
  'deliveryEnabled',
  'deliveryRadiusKm',
  'deliveryFeePence',
  'minOrderPence',
  'prepMinutes',
  'isIndependent',
  'active',
];

const VENDOR_KEYS: (keyof Vendor)[] = [
  ...SUMMARY_KEYS,
  'phone',
  'crossContact',
  'autoAcceptAdvance',
];

const projection = (keys: string[]) => (vendor: string) =>
  buildJsonObject(vendor, keys, { pausedUntil: isoTime(`${vendor}.paused_until`) });

export const vendorJson = projection(VENDOR_KEYS);

export const vendorSummaryJson = projection(SUMMARY_KEYS);
