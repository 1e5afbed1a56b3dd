import sortedIndexBy from 'lodash-es/sortedIndexBy';

/** Applies one change in place to `records`, which are sorted by their unique `getKey`. */
export function applySortedChange<Item>(
  records: Item[],
  {previous, next}: {previous: Item | null; next: Item | null},
  getKey: (record: Item) => string | number,
): void {
  const findIndex = (record: Item): number =>
    sortedIndexBy(records, record, getKey);
  const hasKeyAt = (index: number, record: Item): boolean =>
    index < records.length && getKey(records[index]) === getKey(record);

  if (previous && (!next || getKey(next) !== getKey(previous))) {
    const index = findIndex(previous);
    records.splice(index, hasKeyAt(index, previous) ? 1 : 0);
  }
  if (next) {
    const index = findIndex(next);
    records.splice(index, hasKeyAt(index, next) ? 1 : 0, next);
  }
}
