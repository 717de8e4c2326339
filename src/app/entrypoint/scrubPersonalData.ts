const REDACTED = '[redacted]';

const SENSITIVE_KEY_PATTERN =
  /authorization|cookie|token|seed|email|query|^(user|code|lat|lon|lng|latitude|longitude)$/i;

const SENSITIVE_TEXT_PATTERNS = [
  /Bearer\s+[\w.~+/=-]+/gi,
  /[^\s"'<>:/@]+(@|%40)[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi,
  // Query strings hold typed addresses and positions.
  /\?[^\s"']*=[^\s"']*/g,
  /"(\w*(token|seed)|code)"\s*:\s*"[^"]*"/gi,
  // Three decimals locate a person within about 100 m; the lookbehind excludes timestamps.
  /(?<![\d.]|\d:)-?\d{1,3}\.\d{3,}/g,
];

function scrubValue(key: string, value: unknown): unknown {
  if (SENSITIVE_KEY_PATTERN.test(key)) return undefined;
  if (typeof value !== 'string') return value;
  return SENSITIVE_TEXT_PATTERNS.reduce((text, pattern) => text.replace(pattern, REDACTED), value);
}

/**
 * Returns a copy of a Sentry event or breadcrumb without tokens, seeds, emails and coordinates.
 * Returns null, which drops the payload, when a circular reference prevents scrubbing.
 */
export function scrubPersonalData<Payload extends object>(payload: Payload): Payload | null {
  try {
    // Sentry's processing metadata holds circular scopes and is never transmitted.
    return JSON.parse(JSON.stringify({ ...payload, sdkProcessingMetadata: undefined }, scrubValue));
  } catch {
    return null;
  }
}
