export function toEpochSeconds(time: Date | string): number {
  return Math.floor(new Date(time).getTime() / 1000);
}

export function toIsoString(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
}
