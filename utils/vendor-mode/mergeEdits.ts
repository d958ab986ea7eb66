export const isJsonEqual = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Three-way merge by field: `local` wins where it differs from `base`, and `remote` elsewhere. */
export function mergeEdits<Form extends object>(base: Form, local: Form, remote: Form): Form {
  const merged = { ...remote };
  for (const field in local) {
    if (!isJsonEqual(local[field], base[field])) merged[field] = local[field];
  }
  return merged;
}
