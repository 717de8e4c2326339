import { foldText } from '@/shared/lib';

const WORD_PATTERN = /[^\s\-–'’,./()]+/g;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The words of `text`, without case or accents. */
export function getFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Splits `name` so that each word prefix equal to a word of `query` is its own segment. */
export function splitByMatches(name: string, query: string): TextSegment[] {
  const text = name.normalize('NFC');
  const queryWords = getFoldedWords(query).sort((first, second) => second.length - first.length);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const prefix = queryWords.find((queryWord) => foldText(word).startsWith(queryWord));
    if (!prefix) continue;
    segments.push({ text: text.slice(offset, index), isMatch: false });
    offset = index + prefix.length;
    segments.push({ text: text.slice(index, offset), isMatch: true });
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
