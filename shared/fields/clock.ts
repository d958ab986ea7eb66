import { typed } from './rule';

/** JavaScript rolls 30 February into March, so a real date is one that reads back unchanged. */
const readsBack = (iso: string) => new Date(iso).toJSON()?.startsWith(iso.slice(0, 19));

export const day = typed('Pick a day', input =>
  /^20\d\d-\d\d-\d\d$/.test(input) && readsBack(input) ? input : null,
);

export const instant = typed('Give a time in UTC, like 2027-03-26T12:00:00Z', input =>
  /^20\d\d-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/.test(input) && readsBack(input)
    ? new Date(input).toISOString()
    : null,
);

/** Gives `17:30` for `17:30`, `17.30`, `1730` or `5:30pm`. */
export const clockTime = typed('Enter a time, like 17:30', input => {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})[:.]?([0-5]\d)?\s*(am|pm)?$/.exec(input.toLowerCase()) ?? [];
  const typedHour = Number(hours);
  if (!(half ? typedHour >= 1 && typedHour <= 12 : typedHour < 24)) return null;
  const hour = half ? (typedHour % 12) + (half === 'pm' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
});
