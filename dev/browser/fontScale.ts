import { Dimensions } from 'react-native';

interface TextScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  type: unknown;
  memoizedProps: TextScalingProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the components above `element`. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );
  for (
    let fiber: Fiber | null = fiberEntry?.[1] ?? null;
    fiber;
    fiber = fiber.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Scales the text under `root` as a phone's font size setting does. */
export function emulateFontScale(root: HTMLElement, fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  function scaleText(): void {
    const elements = [
      ...root.querySelectorAll<HTMLElement>(':not([data-scaled])'),
    ].filter(element =>
      element.matches('[dir="auto"], span[style*="font-size"]'),
    );
    // Every size is read before any is written, since nested text inherits its size.
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = Math.min(fontScale, getMaxScale(element));
      element.dataset.scaled = '';
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = Number.isNaN(lineHeight)
        ? ''
        : `${lineHeight * scale}px`;
    }
  }

  new MutationObserver(scaleText).observe(root, {
    childList: true,
    subtree: true,
  });
}
