type OptionalText = string | false | null | undefined;

export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label; screen readers pause at each comma. */
export function joinSpoken(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Removes case and accents, for matching typed text. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
