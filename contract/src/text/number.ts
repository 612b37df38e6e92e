import {normalizeDigits, removeInvisibleCharacters} from './normalize';

type ParsedNumber =
  {value: number} | {error: 'notANumber' | 'ambiguousNumber' | 'numberTooLong'};

// A double holds 15 decimal digits exactly; more would be rounded silently.
const MAX_DIGITS = 15;

export function parseNumber(input: string): ParsedNumber {
  const text = normalizeDigits(removeInvisibleCharacters(input))
    .trim()
    .replace(/[\u066C\u00A0\u2009\u202F ](?=\d{3}(?!\d))/g, '')
    .replace(/\u066B/g, '.')
    .replace(/\u060C/g, ',')
    .replace(/^[\u2212\u2013]/, '-');

  // "1,500" is 1500 in Amman and 1.5 in Casablanca.
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text)) {
    return {error: 'ambiguousNumber'};
  }
  const decimalText = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(text)
    ? text.replace(/,/g, '')
    : text.replace(',', '.');
  if (!/^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(decimalText)) {
    return {error: 'notANumber'};
  }
  if (decimalText.replace(/\D/g, '').length > MAX_DIGITS) {
    return {error: 'numberTooLong'};
  }
  return {value: Number(decimalText)};
}
