import {defineScreenTests} from './support/defineScreenTests';
import {renderMixedParagraph} from './support/renderMixedParagraph';

describe('screens in English', () => {
  defineScreenTests();
});

test('an Arabic paragraph that starts with a Latin word runs right to left', async () => {
  expect(await renderMixedParagraph()).toEqual({
    text: '\u200FZoom هو مكان ورشة اليوم (الساعة 5).',
    textAlign: 'right',
  });
});
