/** Shortens `label` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateLabel(label: string, maxLength: number): string {
  if (label.length <= maxLength) return label;
  const prefix = label.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${prefix.trimEnd()}…`;
}
