import {parseLinkAddress} from './linkAddress';

it.each([
  ['example.org', 'https://example.org'],
  ['\u200F Http://example.org/Guide ', 'http://example.org/Guide'],
  ['example.org/a b(1)', 'https://example.org/a%20b%281%29'],
  ['example.org/@halqa.youth', 'https://example.org/@halqa.youth'],
  ['https://example.org/%D8%AF?a=1#b', 'https://example.org/%D8%AF?a=1#b'],
  ['team@example.org', 'mailto:team@example.org'],
  ['mailto:team@example.org', 'mailto:team@example.org'],
  ['+962 (7) 9000-0000', 'tel:+962790000000'],
  ['٩١١', 'tel:911'],
])('parses %j as %s', (address, expected) => {
  expect(parseLinkAddress(address)).toBe(expected);
});

it.each([
  '',
  'https://',
  'our guide',
  'ftp://example.org',
  'https://https://example.org',
  '---',
])('rejects %j', address => {
  expect(parseLinkAddress(address)).toBeNull();
});
