import { LIMITS } from '@trundle/shared/limits';

export function page<T>(all: T[], cursor = '0') {
  const end = Number(cursor) + LIMITS.pageSize;
  return {
    rows: all.slice(Number(cursor), end),
    nextCursor: end < all.length ? String(end) : null,
  };
}
