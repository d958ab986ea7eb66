import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

export const violates = (error: unknown, constraint: string) =>
  error instanceof Error && 'constraint' in error && error.constraint === constraint;

// Network errors, then SQLSTATE classes: connection, rollback, resources, state, intervention.
const TRANSIENT_CODE =
  /^(E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)|08|40|53|55|57)/;

// The driver gives these no code.
const TRANSIENT_MESSAGE =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* not queryable)/;

/** Whether the same request could succeed once the database is back or less busy. */
export const isDatabaseUnavailable = (error: unknown) =>
  error instanceof QueryRunnerAlreadyReleasedError ||
  error instanceof QueryRunnerProviderAlreadyReleasedError ||
  (error instanceof Error &&
    (('code' in error && TRANSIENT_CODE.test(String(error.code))) ||
      TRANSIENT_MESSAGE.test(error.message)));
