import { TZDate } from '@date-fns/tz';

export function getLocalHour(time: Date, timeZone: string): number {
  const localTime = new TZDate(time, timeZone);
  return localTime.getHours() + localTime.getMinutes() / 60;
}

/** A Gaussian curve: 1 where `offset` is 0, and 0.37 where it is `width`. */
export function getPeakWeight(offset: number, width: number): number {
  return Math.exp(-((offset / width) ** 2));
}

/** A value in [-1, 1] that varies smoothly over minutes, differently for each `seed`. */
export function getDrift(time: Date, seed: number): number {
  const minutes = time.getTime() / 60_000;
  return (Math.sin(minutes / 7 + seed * 12.9898) + Math.sin(minutes / 3 + seed * 78.233)) / 2;
}
