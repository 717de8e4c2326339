import { fileURLToPath } from 'node:url';
import { memoize } from 'es-toolkit';
import { openSync, type Font } from 'fontkit';

export type FontWeight = 'Regular' | 'SemiBold';

/** PDFKit accepts a parsed font, which its type declarations omit. */
export interface PdfDocument extends PDFKit.PDFDocument {
  font(source: Font | PDFKit.Mixins.PDFFontSource): this;
}

/** Parsing takes most of a PDF's rendering time, so each font is parsed once. */
export const getFont = memoize((weight: FontWeight): Font => {
  const path = fileURLToPath(new URL(`../../../assets/fonts/Inter-${weight}.ttf`, import.meta.url));
  const font = openSync(path);
  if ('fonts' in font) throw new Error(`${path} is a font collection, expected a single font`);
  // A glyph that is first cached as a component ("e" of "é") has no code point, and later PDFs
  // would lose that character in copied text.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
});

/** Replaces each run of characters that the font lacks, which would print as empty boxes. */
export function replaceMissingGlyphs(text: string, replacement: string): string {
  const font = getFont('Regular');
  return text
    .normalize()
    .replace(/\S/gu, (character) =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : '\uFFFD',
    )
    .replace(/\uFFFD(\s*\uFFFD)*/g, replacement)
    .trim();
}
