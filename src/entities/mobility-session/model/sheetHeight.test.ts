import { getSheetHeight } from './sheetHeight';

it.each([
  ['fits the content on a tall screen', 630, 320],
  ['leaves 150 pt of map on a short screen', 400, 250],
  ['keeps the heading visible when almost no height remains', 200, 96],
])('%s', (_name, availableHeight, expectedHeight) => {
  expect(getSheetHeight(320, availableHeight)).toBe(expectedHeight);
});
