import './support/arabicPhone';
import {nativePlatform} from '../../src/native/platform';
import {defineScreenTests} from './support/defineScreenTests';
import {renderMixedParagraph} from './support/renderMixedParagraph';

test('the adapters report an Arabic, right-to-left phone', () => {
  expect(nativePlatform).toMatchObject({
    device: {language: 'ar'},
    layout: {direction: 'rtl'},
  });
});

describe('screens in Arabic', () => {
  defineScreenTests();
});

test('an Arabic paragraph that starts with a Latin word runs right to left', async () => {
  expect(await renderMixedParagraph()).toEqual({
    text: '\u200FZoom هو مكان ورشة اليوم (الساعة 5).',
    // React Native swaps left and right in a right-to-left layout.
    textAlign: 'left',
  });
});
