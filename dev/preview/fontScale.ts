import { Dimensions, type TextProps } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: ScalingProps | null;
}

let fontScale = 1;

// react-native-web drops these props, so they exist only on the components above the DOM element.
function getScalingProps(element: HTMLElement): ScalingProps {
  const props: ScalingProps = {};
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null | undefined = entry?.[1].return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
    props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
  }
  return props;
}

/** Sets the variables that preview.css applies in place of each text's inline size. */
function scaleTexts(): void {
  document.querySelectorAll<HTMLElement>('[dir][style*="font-size"]').forEach((element) => {
    const { allowFontScaling = true, maxFontSizeMultiplier } = getScalingProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const { style } = element;
    style.setProperty('--scaled-size', `calc(${style.fontSize} * ${scale})`);
    style.setProperty(
      '--scaled-line-height',
      style.lineHeight ? `calc(${style.lineHeight} * ${scale})` : 'normal',
    );
  });
}

/**
 * Returns a function that simulates the system's text size, which a browser does not have.
 * Call it before the first render, so that its listener precedes those of `useWindowDimensions`.
 */
export function createFontScaleSetter(): (scale: number) => void {
  const observer = new MutationObserver(scaleTexts);
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  return (scale) => {
    fontScale = scale;
    visualViewport?.dispatchEvent(new Event('resize'));
    document.body.classList.toggle('scaled-text', scale !== 1);
    observer.disconnect();
    if (scale === 1) return;
    scaleTexts();
    observer.observe(document.body, { childList: true, subtree: true });
  };
}
