import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { IsoTime } from '@trundle/shared/api/common';
import type { Slot } from '@trundle/shared/api/vendors';
import { toIso } from '@trundle/shared/londonTime';
import { isPaused, readySlots } from '@trundle/shared/trading';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import { selectPaymentStage } from '../../store/payment';
import { useSlotsQuery } from '../../store/vendorApi';
import type { AnswersForm } from './useAnswers';

const POLLING_OPTIONS = {
  refetchOnMountOrArgChange: true,
  pollingInterval: 30_000,
  skipPollingIfUnfocused: true,
};

export type ReadyTime = ReturnType<typeof useReadyTime>;

/** Preselects the earliest free slot once. If that slot expires or fills, only the customer changes it. */
export function useReadyTime({ control }: AnswersForm, { vendor, session }: Basket) {
  const now = useNow();
  const isPaying = useAppSelector(selectPaymentStage) !== 'idle';
  // Skipped while paying, because the customer's own hold would make the selected slot look full.
  const { data, error, isFetching } = useSlotsQuery(
    { id: session.id },
    { ...POLLING_OPTIONS, skip: isPaying },
  );
  const { field } = useController({ control, name: 'readyAt' });
  const [defaultTime, setDefaultTime] = useState<IsoTime>();

  const times = readySlots(vendor, session, now).map(toIso);
  const slots =
    data?.slots.filter(({ at }) => times.includes(at)) ?? times.map(at => ({ at, full: false }));
  const firstFreeSlot = slots.find(slot => !slot.full);
  if (!defaultTime && firstFreeSlot && !isFetching) setDefaultTime(firstFreeSlot.at);

  const selectedTime = field.value ?? defaultTime;
  const selectedSlot = slots.find(slot => slot.at === selectedTime);
  const isAvailable = selectedSlot?.full === false;
  let unavailableSlot: Slot | undefined;
  if (selectedTime && !isAvailable)
    unavailableSlot = selectedSlot ?? { at: selectedTime, full: false };

  return {
    now,
    slots,
    hasFreeSlot: !!firstFreeSlot,
    /** The slots request has failed, so a slot shown as free may be full. */
    hasLookupFailed: !!error,
    pausedUntil: isPaused(vendor, session, now) ? vendor.pausedUntil : null,
    /** The selected time, if it is available. */
    readyAt: isAvailable ? selectedTime : undefined,
    /** The selected slot, if it is full or has expired. */
    unavailableSlot,
    selectTime: field.onChange,
  };
}
