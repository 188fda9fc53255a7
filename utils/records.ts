/** Compares JSON values whose object keys are in the same order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return (
    first === second ||
    (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second))
  );
}

/** The fields of `target` whose values differ from those in `base`. */
export function pickChangedFields<Fields extends object>(
  base: Fields,
  target: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in target) {
    if (!isSameValue(base[key], target[key])) changedFields[key] = target[key];
  }
  return changedFields;
}

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
