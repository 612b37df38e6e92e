import {createAlternation, WORD_END, WORD_START} from '../patterns';

const YEAR = '(?:19\\d\\d|20\\d\\d|14[0-5]\\d)';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const TIME = '(?:[01]?\\d|2[0-4])\\.[0-5]\\d';
const SEPARATOR = '(?: ?[./-] ?| )';
const CALENDAR_FORMS = [
  `${DAY}${SEPARATOR}${DAY}${SEPARATOR}${YEAR}`,
  `${YEAR}${SEPARATOR}${MONTH}${SEPARATOR}${DAY}`,
  `${DAY}/${DAY}/\\d\\d`,
  `${MONTH}/${YEAR}`,
  `${DAY}/${DAY} ?- ?${DAY}/${DAY}`,
  `${TIME} ?- ?${TIME}`,
];
const CALENDAR_VALUE = new RegExp(
  `(?<![\\d./])(?:${CALENDAR_FORMS.join('|')})(?![./]?\\d)`,
  'g',
);
const YEAR_OR_SMALL_NUMBER = new RegExp(
  `^(?:${YEAR}|100|[1-9]?\\d(?:\\.\\d{1,2})?)$`,
);
const QUANTITY_FORMS = [
  /^[1-9]\d{0,2}(?:,\d{3}){1,4}(?:\.\d{1,3})?$/, // 1,234,567.50
  /^[1-9]\d{0,2}(?:[. ]\d{3}){0,2}[. ]000$/, // 1.500.000
  /^[1-9]\d{0,2}0{1,6}$/, // 1500000
  /^\d\.\d+$/, // 3.1415926
  /^[1-9]\d{0,5}\.\d{1,2}$/, // 12500.75
  /^[1-9]\d{0,3}(?:\.\d{1,2})? ?\/ ?[1-9]\d{0,2}0$/, // 385.5/410
];

const UNIT = createAlternation(`
  $, €, £, %, ٪, usd, eur, jd, jod, egp, sar, aed, iqd, lbp, syp, mad, dh, dzd
  dollar, dollars, euro, euros, pound, pounds, dinar, dinars, dirham, dirhams
  riyal, riyals, lira, liras, people, views, followers, points, steps, times, km
  دينار، دنانير، ليرة، ليرات، جنيه، ريال، درهم، دراهم، دولار، يورو، شيكل، سنتيم
  ل.ل، ل.س، د.ع، دج، شخص، نسمة، مشاهدة، متابع، نقطة، خطوة، مرة
`);
const QUANTITY_CUE = createAlternation(`
  $, €, £, usd, eur, jod, egp, sar, aed, iqd, lbp, syp, dzd
  cost, costs, price, paid, salary, rent, scored, scores, marks, grades
  سعر، سعره، سعرها، السعر، ثمنه، ثمنها، مبلغ، المبلغ، دفعت، راتب، راتبي، الراتب
  الإيجار، القسط، علاماتي، درجاتي، معدلي، مجموعي
`);
const UNIT_AFTER = new RegExp(`^ ?${UNIT}ا?${WORD_END}`);
const QUANTITY_CUE_BEFORE = new RegExp(
  `${WORD_START}[وب]?${QUANTITY_CUE}(?: (?:is|was|were|are|of|about|كان|كانت|صار|حوالي)){0,2}[ :]{0,3}$`,
);

const RANGE_CUE = createAlternation(
  'from, between, pages, around, من، بين، الصفحات، حوالي',
);
const RANGE_CUE_BEFORE = new RegExp(`${WORD_START}${RANGE_CUE} $`);

export function removeCalendarValues(number: string): string {
  return number.replace(CALENDAR_VALUE, '');
}

/** True when values count up or down by one. */
export function isCountingSequence(values: number[]): boolean {
  const [firstValue = 0] = values;
  return [1, -1].some(step =>
    values.every((value, index) => value === firstValue + index * step),
  );
}

/** Years, ages or scores, in a list or a range. */
function isNumberList(number: string): boolean {
  const items = number.split(/[^\d.]+/).filter(Boolean);
  const isTypedDigitByDigit = /^\d([ ,-])(?:\d\1){5}/.test(number);
  return isTypedDigitByDigit
    ? isCountingSequence(items.map(Number))
    : items.every(item => YEAR_OR_SMALL_NUMBER.test(item));
}

function isQuantityOrRange(number: string): boolean {
  const bounds = number.split(/ ?- ?/);
  return (
    bounds.length <= 2 &&
    bounds.every(bound => QUANTITY_FORMS.some(form => form.test(bound)))
  );
}

export function hasOrdinaryFormat(number: string): boolean {
  return isNumberList(number) || isQuantityOrRange(number);
}

function isAscendingRange(number: string): boolean {
  const match = /^(\d{1,6}) ?- ?(\d{1,6})$/.exec(number);
  return match !== null && Number(match[1]) < Number(match[2]);
}

export function hasQuantityContext(
  number: string,
  before: string,
  after: string,
): boolean {
  return (
    UNIT_AFTER.test(after) ||
    QUANTITY_CUE_BEFORE.test(before) ||
    (isAscendingRange(number) && RANGE_CUE_BEFORE.test(before))
  );
}
