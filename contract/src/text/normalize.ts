const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const BLANK_CHARACTER = new RegExp(`\\s|${INVISIBLE_CHARACTERS.source}`);
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u007F]/g;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Like String.trim, and also drops the direction marks that pasting adds. */
export function trimText(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && BLANK_CHARACTER.test(text.charAt(start))) {
    start += 1;
  }
  while (end > start && BLANK_CHARACTER.test(text.charAt(end - 1))) {
    end -= 1;
  }
  return text.slice(start, end);
}

/** Trims, unifies line breaks, and removes what PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return trimText(
    text
      .replace(LINE_BREAKS, '\n')
      .replace(CONTROL_CHARACTERS, '')
      .replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD')),
  );
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/[\n\t]+/g, ' ');
}

export function countCharacters(text: string): number {
  return cleanText(text).replace(SURROGATES, '_').length;
}

/** Maps Arabic-Indic and Persian digits to 0-9. The length never changes. */
export function normalizeDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(EASTERN_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** Shortens to maxLength code points at a word boundary, on one line. */
export function truncateText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const characters = Array.from(line.slice(0, maxLength * 2 + 1));
  if (characters.length <= maxLength) {
    return line;
  }
  const prefix = characters.slice(0, maxLength).join('');
  const lastSpaceIndex = prefix.lastIndexOf(' ');
  const words =
    lastSpaceIndex > maxLength / 2 ? prefix.slice(0, lastSpaceIndex) : prefix;
  return `${words.replace(/[.,;:،؛]$/, '')}…`;
}
