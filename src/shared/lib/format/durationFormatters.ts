import type { TFunction } from 'i18next';

export interface DurationFormatters {
  formatDuration: (durationMinutes: number) => string;
  formatSpokenDuration: (durationMinutes: number) => string;
  formatDelay: (delayMinutes: number) => string;
  formatSpokenDelay: (delayMinutes: number) => string;
}

function splitDuration(durationMinutes: number): { hours: number; minutes: number } {
  const totalMinutes = Math.round(durationMinutes);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

export function createDurationFormatters(t: TFunction<'ui'>): DurationFormatters {
  function formatDuration(durationMinutes: number): string {
    const { hours, minutes } = splitDuration(durationMinutes);
    if (hours === 0) return t('unit.minutes', { minutes });
    if (minutes === 0) return t('unit.hours', { hours });
    return t('unit.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  function formatSpokenDuration(durationMinutes: number): string {
    const { hours, minutes } = splitDuration(durationMinutes);
    const spokenHours = t('spoken.hours', { count: hours });
    const spokenMinutes = t('spoken.minutes', { count: minutes });
    if (hours === 0) return spokenMinutes;
    return minutes === 0 ? spokenHours : `${spokenHours} ${spokenMinutes}`;
  }

  function formatDelay(delayMinutes: number): string {
    if (delayMinutes === 0) return t('delay.onTime');
    const sign = delayMinutes > 0 ? '+' : '−';
    return sign + t('unit.minutes', { minutes: Math.abs(delayMinutes) });
  }

  function formatSpokenDelay(delayMinutes: number): string {
    if (delayMinutes === 0) return t('delay.onTime');
    const duration = formatSpokenDuration(Math.abs(delayMinutes));
    return t(delayMinutes > 0 ? 'delay.late' : 'delay.early', { duration });
  }

  return { formatDuration, formatSpokenDuration, formatDelay, formatSpokenDelay };
}
