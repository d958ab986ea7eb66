import { visible, type FieldRule } from './rule';

// Control characters other than tabs and line breaks, and halves of surrogate pairs.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

interface TextOptions {
  max: number;
  /** What to say when it is blank. Without this, blank is allowed. */
  missing?: string;
  multiline?: boolean;
}

export const text =
  ({ max, missing, multiline }: TextOptions): FieldRule<string> =>
  input => {
    if (typeof input !== 'string') return { error: missing ?? 'This must be text' };
    if (UNSTORABLE.test(input))
      return { error: "This has a hidden character that we can't save. Try retyping it" };
    const value = (multiline ? input.replace(/\r\n?/g, '\n') : input.replace(/\s+/g, ' ')).trim();
    if (missing && visible(value) === '') return { error: missing };
    return [...value].length > max ? { error: `Use ${max} characters or fewer` } : { value };
  };
