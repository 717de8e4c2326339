/** Orders `entries` by row, stably, and returns the offsets of the compressed sparse rows. */
export function packRows<Entry>(
  rowCount: number,
  entries: Entry[],
  getRow: (entry: Entry) => number,
): { offsets: Int32Array; sortedEntries: Entry[] } {
  const rows = Array.from({ length: rowCount }, (): Entry[] => []);
  for (const entry of entries) rows[getRow(entry)]!.push(entry);
  const offsets = new Int32Array(rowCount + 1);
  rows.forEach((row, index) => {
    offsets[index + 1] = offsets[index]! + row.length;
  });
  return { offsets, sortedEntries: rows.flat() };
}
