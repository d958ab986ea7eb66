import { distanceKm, formatDistance, shownKm } from '@trundle/shared/distance';
import { formatDate } from '@trundle/shared/londonTime';
import { formatPence } from '@trundle/shared/money';
import type { BasketChange } from '../../store/basketRules';
import { formatLineName } from '../../utils/formatLineName';

interface ChangeDescription {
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
  name: 'The name has changed, so check it is still what you want',
  price: 'The price has changed',
  portions: 'There are fewer left than you chose',
  allergens: 'The allergens have changed',
};

const formatValues = <T>({ was, now }: { was: T; now: T }, format: (value: T) => string) => ({
  was: format(was),
  now: format(now),
});

export function describeChange(change: BasketChange): ChangeDescription {
  if ('line' in change) {
    const description = { title: formatLineName(change.line), detail: LINE_DETAILS[change.kind] };
    const unitSuffix = change.line.qty > 1 ? ' each' : '';
    if (change.kind === 'name') return { ...description, ...formatValues(change, formatLineName) };
    if (change.kind === 'price')
      return { ...description, ...formatValues(change, pence => formatPence(pence) + unitSuffix) };
    return change.kind === 'portions'
      ? { ...description, ...formatValues(change, String) }
      : description;
  }
  switch (change.kind) {
    case 'fee':
      return { title: 'The delivery fee has changed', ...formatValues(change, formatPence) };
    case 'day':
      return { title: 'The day has changed', ...formatValues(change, formatDate) };
    case 'pitch': {
      const km = distanceKm(change.was, change.now);
      return {
        title: 'The pitch has changed',
        detail: shownKm(km) > 0 ? `It is ${formatDistance(km)} from where it was` : undefined,
        ...formatValues(change, pitch => pitch.placeLabel),
      };
    }
  }
}
