import sortedIndexBy from 'lodash-es/sortedIndexBy';

/** Applies one change in place to `records`, which are sorted by their unique `getSortKey`. */
export function applySortedChange<Item>(
  records: Item[],
  {previous, next}: {previous: Item | null; next: Item | null},
  getSortKey: (record: Item) => string | number,
): void {
  const findIndex = (record: Item): number =>
    sortedIndexBy(records, record, getSortKey);
  const hasKeyAt = (index: number, record: Item): boolean =>
    index < records.length && getSortKey(records[index]) === getSortKey(record);

  if (previous && (!next || getSortKey(next) !== getSortKey(previous))) {
    const index = findIndex(previous);
    records.splice(index, hasKeyAt(index, previous) ? 1 : 0);
  }
  if (next) {
    const index = findIndex(next);
    records.splice(index, hasKeyAt(index, next) ? 1 : 0, next);
  }
}
