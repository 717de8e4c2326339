type OptionalText = string | false | null | undefined;

export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label; screen readers pause at each comma. */
export function joinSpoken(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
