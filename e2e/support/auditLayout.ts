/**
 * Lists controls without a role, a label or a 48 pt target, and text that is
 * clipped or below a contrast of 4.5:1. Runs in the page, so it imports nothing.
 */
export function auditLayout(): string[] {
  const MIN_TARGET_SIZE = 47.5;
  const MIN_CONTRAST = 4.5;
  const problems: string[] = [];

  function parseColor(color: string): number[] {
    return (color.match(/[\d.]+/g) ?? []).map(Number);
  }

  function getLuminance(color: string): number {
    const [red = 0, green = 0, blue = 0] = parseColor(color).map(channel =>
      channel <= 10
        ? channel / 3294.6
        : ((channel / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function findAncestor(
    element: Element | null,
    matches: (style: CSSStyleDeclaration) => boolean,
  ): Element | null {
    return !element || matches(getComputedStyle(element))
      ? element
      : findAncestor(element.parentElement, matches);
  }

  function getContrast(element: Element): number {
    const surface = findAncestor(
      element,
      style => (parseColor(style.backgroundColor)[3] ?? 1) === 1,
    );
    const text = getLuminance(getComputedStyle(element).color) + 0.05;
    const background =
      getLuminance(getComputedStyle(surface ?? document.body).backgroundColor) +
      0.05;
    return Math.max(text, background) / Math.min(text, background);
  }

  function auditControl(element: HTMLElement): void {
    const name = element.getAttribute('aria-label') ?? element.innerText.trim();
    const { width, height } = element.getBoundingClientRect();
    const isInlineLink = getComputedStyle(element).display === 'inline';
    if (name === '') {
      problems.push(`No label: ${element.outerHTML.slice(0, 120)}`);
    }
    if (!element.matches('[role], button, input, textarea')) {
      problems.push(`No role: ${name}`);
    }
    if (
      !isInlineLink &&
      (height < MIN_TARGET_SIZE || width < MIN_TARGET_SIZE)
    ) {
      problems.push(
        `Target ${Math.round(width)}x${Math.round(height)}: ${name}`,
      );
    }
  }

  function auditText(element: HTMLElement): void {
    const { left, right } = element.getBoundingClientRect();
    const isMovable = findAncestor(
      element,
      style =>
        ['auto', 'scroll'].includes(style.overflowX) ||
        style.transform.startsWith('matrix(1, 0, 0, 1, -'),
    );
    const isOutside =
      !isMovable && (left < -1 || right > window.innerWidth + 1);
    if (isOutside || element.scrollWidth > element.clientWidth + 1) {
      problems.push(`Clipped: ${element.innerText}`);
    }
    if (
      !element.closest('[aria-disabled="true"]') &&
      getContrast(element) < MIN_CONTRAST
    ) {
      problems.push(
        `Contrast ${getContrast(element).toFixed(1)}: ${element.innerText}`,
      );
    }
  }

  function selectVisible(selector: string): HTMLElement[] {
    return [
      ...document.querySelectorAll<HTMLElement>(`#app :is(${selector})`),
    ].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  }

  selectVisible('[tabindex="0"], button, input, textarea').forEach(
    auditControl,
  );
  selectVisible('[dir="auto"]:not(input, textarea)').forEach(auditText);
  return problems;
}
