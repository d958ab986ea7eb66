import type { IsoTime } from '@trundle/shared/api/common';
import type { Slot } from '@trundle/shared/api/vendors';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { formatTime } from '@trundle/shared/londonTime';

const minutesOf = (clock: string) =>
  Number(clock.slice(0, 2)) * minutesInHour + Number(clock.slice(3, 5));

/** The free slot nearest to a reading of London's clock, on either side of midnight. */
export function nearestFreeSlot(slots: Slot[], clock: string): IsoTime | undefined {
  function gap({ at }: Slot) {
    const apart = Math.abs(minutesOf(formatTime(at)) - minutesOf(clock));
    return Math.min(apart, minutesInDay - apart);
  }
  return slots.filter(slot => !slot.full).sort((a, b) => gap(a) - gap(b))[0]?.at;
}
