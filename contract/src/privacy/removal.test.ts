import {describe, expect, test} from 'vitest';
import {
  findIdentifyingDetails,
  removeIdentifyingDetail,
} from './identifyingDetails';

describe('removeIdentifyingDetail', () => {
  test.each([
    ['leaves one space between words', 'Call 0790000000  today', 'Call today'],
    ['leaves no leading space', '0790000000 is mine', 'is mine'],
    ['leaves no trailing space', 'رقمي ٠٧٩٠٠٠٠٠٠٠', 'رقمي'],
    [
      'leaves no space before punctuation',
      'Ask @sample_handle. Bye.',
      'Ask. Bye.',
    ],
    [
      'removes the full stop of a removed sentence',
      'Hi. My name is Sara. I am 17.',
      'Hi. I am 17.',
    ],
    ['removes a comma left at the start', 'اسمي فلان، وهذه قصتي', 'وهذه قصتي'],
    [
      'removes a comma left before a full stop',
      'Hi, my name is Sara. I am 17.',
      'Hi. I am 17.',
    ],
    [
      'removes emptied brackets',
      'My blog (example.org) is new',
      'My blog is new',
    ],
    [
      'removes surrounding direction marks',
      'رقمي \u202A0790000000\u202C للتواصل',
      'رقمي للتواصل',
    ],
    ['keeps line breaks', 'One\n\n@sample_handle two', 'One\n\ntwo'],
    ['keeps spacing elsewhere', 'A  b @sample_handle c  d ', 'A  b c  d '],
    [
      'returns an empty string when only the detail was there',
      'sample@example.org',
      '',
    ],
  ])('%s', (_description, text, expected) => {
    const [detail] = findIdentifyingDetails(text);
    expect(removeIdentifyingDetail(text, detail)).toBe(expected);
  });
});
