/** Text that a spreadsheet evaluates, or whose outer whitespace import trims. */
const UNSAFE_TEXT_PATTERN = /^'*[=+\-@\s]|\s$/;
/** Text that a spreadsheet converts to a number or date: `007`, `.22`, `30-06`. */
const NUMBER_LIKE_PATTERN = /^[\d.][\d.,:/ eE%+-]{0,200}$/;
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const PLACEHOLDER_PATTERN = /^([-–—?]*|#?n\/?a|n\.a\.|none|null|unknown)$/i;

/** `="007"` is the only CSV spelling that Excel displays as the text `007`. */
export function toTextFormula(text: string): string {
  return `="${text}"`;
}

/** Returns a cell that stays text in a spreadsheet. `readCellText` reverses it. */
export function escapeCellText(text: string): string {
  if (UNSAFE_TEXT_PATTERN.test(text)) {
    return `'${text}`;
  }
  return NUMBER_LIKE_PATTERN.test(text) ? toTextFormula(text) : text;
}

/** Returns the text that `escapeCellText` protected, or null for a plain `cell`. */
export function unescapeCell(cell: string): string | null {
  if (cell[0] === "'" && UNSAFE_TEXT_PATTERN.test(cell.slice(1))) {
    return cell.slice(1);
  }
  return cell[0] === '='
    ? (TEXT_FORMULA_PATTERN.exec(cell)?.[1] ?? null)
    : null;
}

export function readCellText(cell: string): string {
  return unescapeCell(cell) ?? cell.trim();
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Returns true for an empty `text` and for spellings of "no value", such as `n/a`. */
export function isPlaceholder(text: string): boolean {
  return text === '' || PLACEHOLDER_PATTERN.test(text);
}

/** Shortens `text` to one line that fits in a message. */
export function truncateCell(text: string, maxLength: number = 40): string {
  const line = text.slice(0, maxLength).replace(/\s+/g, ' ');
  return text.length > maxLength ? `${line}…` : line;
}
