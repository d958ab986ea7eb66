import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { IsoTime } from '@trundle/shared/api/common';
import { toIso } from '@trundle/shared/londonTime';
import { readySlots } from '@trundle/shared/trading';
import { useNow } from '../../hooks/useNow';
import type { Basket } from '../../store/basketRules';
import { useSlotsQuery } from '../../store/vendorApi';
import type { AnswersForm } from './useAnswers';

const FRESH = {
  refetchOnMountOrArgChange: true,
  pollingInterval: 30_000,
  skipPollingIfUnfocused: true,
};

export type ReadyTime = ReturnType<typeof useReadyTime>;

/** The earliest free slot is chosen once. If it then lapses or fills, only the customer moves it. */
export function useReadyTime({ control }: AnswersForm, { vendor, session }: Basket) {
  const now = useNow();
  const { data, isFetching } = useSlotsQuery({ id: session.id }, FRESH);
  const { field } = useController({ control, name: 'readyAt' });
  const [suggested, setSuggested] = useState<IsoTime>();

  const times = readySlots(vendor, session, now).map(toIso);
  const slots =
    data?.slots.filter(({ at }) => times.includes(at)) ?? times.map(at => ({ at, full: false }));
  const earliest = slots.find(slot => !slot.full)?.at;
  if (!suggested && earliest && !isFetching) setSuggested(earliest);

  const readyAt = field.value ?? suggested;
  const chosen = slots.find(slot => slot.at === readyAt);
  return {
    now,
    slots,
    noneLeft: !earliest && !isFetching,
    /** Set only while it can be ordered for. */
    readyAt: chosen?.full === false ? readyAt : undefined,
    lost: readyAt && chosen?.full !== false ? { at: readyAt, full: !!chosen } : undefined,
    choose: (at: IsoTime) => field.onChange(at),
  };
}
