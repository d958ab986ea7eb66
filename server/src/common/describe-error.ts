/**
 * An error's kind, code and stack, for the log. Its message is left out, because databases, mail
 * servers and parsers all quote the values that they were given.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const facts = Object.entries(error)
    .filter(
      ([key, value]) => value && ['code', 'constraint', 'responseCode', 'status'].includes(key),
    )
    .map(([key, value]) => `${key}=${value}`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  const cause = error.cause ? [`caused by ${describeError(error.cause)}`] : [];
  return [[error.constructor.name, ...facts].join(' '), ...frames, ...cause].join('\n');
}
