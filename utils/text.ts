/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;
/** Stroked letters have no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H' };
const MAX_QUOTE_LENGTH = 40;

/**
 * Maps text that differs only by case to one key. Converting in both directions unifies "ß" with
 * "SS" and the two forms of sigma. The replacement unifies the Turkish "İ" with "i".
 */
export function foldCase(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I');
}

export function normalizeForSearch(text: string): string {
  return foldCase(text)
    .replace(ACCENT_PATTERN, '')
    .replace(/[ØŁĐĦ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Changes ASCII only, so localized dates stay as the system wrote them in other scripts. */
export function capitalizeText(text: string): string {
  return text.replace(/^[a-z]/, (letter) => letter.toUpperCase());
}

/** Wraps `text` in quotation marks, shortened to fit in a message. */
export function quoteText(text: string): string {
  const excerpt = [...text.slice(0, 2 * MAX_QUOTE_LENGTH)].slice(0, MAX_QUOTE_LENGTH).join('');
  return `“${excerpt === text ? text : `${excerpt.trimEnd()}…`}”`;
}

/** Returns NaN unless `text` is made of decimal digits. */
export function parseWholeNumber(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}
