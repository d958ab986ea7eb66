import { distanceKm, formatDistance, shownKm } from '@trundle/shared/distance';
import { formatDate } from '@trundle/shared/londonTime';
import { formatPence } from '@trundle/shared/money';
import type { BasketChange } from '../../store/basketRules';
import { lineName } from '../../utils/lineName';

interface Words {
  title: string;
  detail?: string;
  was?: string;
  now?: string;
}

const LINE_DETAILS = {
  off_menu: 'No longer on the menu, so it has been taken out',
  sold_out: 'Sold out, so it has been taken out',
  option_sold_out: 'One of your choices has sold out, so it has been taken out',
  invalid_options: 'Its choices have changed, so it has been taken out. You can add it again.',
  price: 'The price has changed',
  portions: 'There are fewer left than you chose',
  allergens: 'The allergens have changed',
};

const both = <T>({ was, now }: { was: T; now: T }, format: (value: T) => string) => ({
  was: format(was),
  now: format(now),
});

export function describeChange(change: BasketChange): Words {
  if ('line' in change) {
    const words = { title: lineName(change.line), detail: LINE_DETAILS[change.kind] };
    const each = change.line.qty > 1 ? ' each' : '';
    if (change.kind === 'price')
      return { ...words, ...both(change, pence => formatPence(pence) + each) };
    return change.kind === 'portions' ? { ...words, ...both(change, String) } : words;
  }
  switch (change.kind) {
    case 'fee':
      return { title: 'The delivery fee has changed', ...both(change, formatPence) };
    case 'day':
      return { title: 'The day has changed', ...both(change, formatDate) };
    case 'pitch': {
      const km = distanceKm(change.was, change.now);
      return {
        title: 'The pitch has changed',
        detail: shownKm(km) > 0 ? `It is ${formatDistance(km)} from where it was` : undefined,
        ...both(change, pitch => pitch.placeLabel),
      };
    }
  }
}
