/** Turns what someone typed, or a request carried, into its clean value or a reason. Clean values pass unchanged. */
export type FieldRule<T> = (
  input: unknown,
) => { value: T; error?: undefined } | { value?: undefined; error: string };

/** A rule for typed text: `clean` gives the value, or null to refuse with `error`. */
export const typed =
  <T>(error: string, clean: (text: string) => T | null): FieldRule<T> =>
  input => {
    const value = typeof input === 'string' ? clean(visible(input)) : null;
    return value === null ? { error } : { value };
  };

/** Pasted text often carries full-width letters and invisible direction marks. */
export const visible = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();

/** Lets a field be left blank, which gives null. */
export const optional =
  <T>(rule: FieldRule<T>): FieldRule<T | null> =>
  input =>
    input === null || (typeof input === 'string' && input.trim() === '')
      ? { value: null }
      : rule(input);
