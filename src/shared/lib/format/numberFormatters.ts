import type { TFunction } from 'i18next';

export interface NumberFormatters {
  formatMoney: (amountCents: number) => string;
  /** Rounds to whole currency units, for estimates: `~€12`. */
  formatApproximateMoney: (amountCents: number) => string;
  formatDistance: (distanceMeters: number) => string;
  formatSpokenDistance: (distanceMeters: number) => string;
  formatMass: (massGrams: number) => string;
}

function roundDistance(distanceMeters: number): { unit: 'meters' | 'kilometers'; count: number } {
  const meters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (meters < 1000) return { unit: 'meters', count: meters };
  const count = meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000);
  return { unit: 'kilometers', count };
}

export function createNumberFormatters(
  t: TFunction<'ui'>,
  language: string,
  currency: string,
): NumberFormatters {
  const decimalFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const moneyFormat = new Intl.NumberFormat(language, { style: 'currency', currency });
  const wholeMoneyFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });

  function formatDistanceAs(form: 'unit' | 'spoken', distanceMeters: number): string {
    const { unit, count } = roundDistance(distanceMeters);
    return t(`${form}.${unit}`, { count, value: decimalFormat.format(count) });
  }

  function formatMass(massGrams: number): string {
    const grams = Math.round(massGrams);
    if (grams < 1000) return t('unit.grams', { value: grams });
    return t('unit.kilograms', { value: decimalFormat.format(grams / 1000) });
  }

  return {
    formatMoney: (amountCents) =>
      (amountCents < 0 ? '−' : '') + moneyFormat.format(Math.abs(amountCents) / 100),
    formatApproximateMoney: (amountCents) => `~${wholeMoneyFormat.format(amountCents / 100)}`,
    formatDistance: (distanceMeters) => formatDistanceAs('unit', distanceMeters),
    formatSpokenDistance: (distanceMeters) => formatDistanceAs('spoken', distanceMeters),
    formatMass,
  };
}
