import { screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

type TextElement = ReturnType<typeof screen.getByText>;

function listTextElements(): TextElement[] {
  return screen.getAllByText(/./, { includeHiddenElements: true });
}

function getTextContent(node: TextElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Advances the time by `durationMs`, and returns every text element that received new props. */
export async function listRerenderedTexts(durationMs: number): Promise<string[]> {
  const initialProps = new Set(listTextElements().map(({ props }) => props));
  await advanceTime(durationMs);
  return listTextElements()
    .filter(({ props }) => !initialProps.has(props))
    .map(getTextContent);
}
