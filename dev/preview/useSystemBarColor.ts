import { useEffect, useState } from 'react';

const SAMPLE_INTERVAL_MS = 150;
const MIN_LIGHT_LUMA = 150;

function getForegroundColor(y: number): 'black' | 'white' {
  const opaqueColor = document
    .elementsFromPoint(innerWidth / 2, y)
    .map((element) => getComputedStyle(element).backgroundColor)
    .find((color) => color.startsWith('rgb('));
  const [red = 255, green = 255, blue = 255] = opaqueColor?.match(/\d+/g)?.map(Number) ?? [];
  return 0.299 * red + 0.587 * green + 0.114 * blue >= MIN_LIGHT_LUMA ? 'black' : 'white';
}

/** expo-status-bar does nothing in a browser, so the background at `y` selects the colour. */
export function useSystemBarColor(y: number): string {
  const [color, setColor] = useState('black');
  useEffect(() => {
    const timer = setInterval(() => setColor(getForegroundColor(y)), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [y]);
  return color;
}
