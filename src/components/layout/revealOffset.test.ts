import {getRevealOffset} from './revealOffset';

const VIEWPORT = {top: 500, height: 300};

test.each([
  ['leaves a visible view where it is', {top: 600, height: 50}, 500],
  [
    'scrolls down to a view, with room for its error',
    {top: 780, height: 50},
    578,
  ],
  [
    'scrolls up to a view, with room for its label',
    {top: 400, height: 50},
    352,
  ],
  ['centres a view that only just fits', {top: 700, height: 280}, 690],
  ['shows the top of a view that cannot fit', {top: 700, height: 900}, 700],
  ['stops at the top of the content', {top: 16, height: 50}, 0],
])('%s', (_name, view, expectedOffset) => {
  expect(getRevealOffset(view, VIEWPORT)).toBe(expectedOffset);
});
