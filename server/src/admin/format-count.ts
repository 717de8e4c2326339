/** Formats a count with a noun whose plural ends in "s": "1 device", "1,200 devices". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
