import type { Vendor } from '@trundle/shared/api/vendors';
import { useConfirm } from '../../components/Confirm';
import { useOwnVendorQuery, useSaveVendorMutation } from '../../store/vendor-mode/ownVendorApi';
import { mergeEdits } from '../../utils/vendor-mode/mergeEdits';
import {
  NEW_VENDOR,
  toVendorDraft,
  toVendorInput,
  type VendorDraft,
} from '../../utils/vendor-mode/vendorDraft';
import { useLiveOrdersConfirmation } from './useLiveOrdersConfirmation';

/** Saves the fields that differ from `baseVendor`. Resolves to false if a confirmation is declined. */
export function useSaveVendor(baseVendor: Vendor | null) {
  const { refetch } = useOwnVendorQuery();
  const [saveVendor] = useSaveVendorMutation();
  const confirm = useConfirm();
  const runWithConfirmation = useLiveOrdersConfirmation('Close down and refund');

  return async (draft: VendorDraft) => {
    // PUT replaces the whole profile, so a stale field would overwrite another device's edit.
    const latest = (await refetch().unwrap()) ?? NEW_VENDOR;
    const body = toVendorInput(
      mergeEdits(toVendorDraft(baseVendor ?? NEW_VENDOR), draft, toVendorDraft(latest)),
      latest,
    );

    if (latest.active && !body.active) {
      const isConfirmed = await confirm({
        title: `Close ${body.name} down?`,
        message:
          "Customers won't find you or be able to order. Your menu is kept, and you can reopen here.",
        confirmLabel: 'Close down',
        danger: true,
      });
      if (!isConfirmed) return false;
    }
    return runWithConfirmation(confirmed => saveVendor({ ...body, confirmed }).unwrap());
  };
}
