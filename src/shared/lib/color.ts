import tokens from '@vialo/design-tokens/tokens.json';

const LIGHT_TEXT_COLOR = tokens.colors.light.surface;
const DARK_TEXT_COLOR = tokens.colors.light.text;

function getLinearChannel(hexColor: string, offset: number): number {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** WCAG 2 contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function getReadableTextColor(fillColor: string): string {
  return getContrastRatio(fillColor, LIGHT_TEXT_COLOR) >=
    getContrastRatio(fillColor, DARK_TEXT_COLOR)
    ? LIGHT_TEXT_COLOR
    : DARK_TEXT_COLOR;
}

/** Converts `#RRGGBB` to `#RRGGBBAA`, with `alpha` from 0 to 1. */
export function addAlpha(hexColor: string, alpha: number): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
