export function hasEnded({ endAt }: { endAt: Date | null }, now: Date): boolean {
  return endAt !== null && endAt <= now;
}
