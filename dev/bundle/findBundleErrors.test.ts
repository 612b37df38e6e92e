import {expect, test} from 'vitest';
import {findBundleErrors} from './findBundleErrors';

const PROJECT_ROOT = '/home/dev/halqa';

function findErrors(overrides) {
  return findBundleErrors(
    {platform: 'android', byteSize: 4_999_999, sourcePaths: [], ...overrides},
    PROJECT_ROOT,
  );
}

test.each(['dev', 'test', 'bench'])('rejects a source in %s/', directory => {
  expect(
    findErrors({sourcePaths: [`${PROJECT_ROOT}/${directory}/a.ts`]}),
  ).toEqual([`The android bundle must not include ${directory}/a.ts.`]);
});

test('accepts those directory names elsewhere in a path', () => {
  const sourcePaths = [
    `${PROJECT_ROOT}/src/App.tsx`,
    `${PROJECT_ROOT}/node_modules/library/test/a.js`,
  ];

  expect(findErrors({sourcePaths})).toEqual([]);
});

test('rejects an Android bundle of 5 MB', () => {
  expect(findErrors({byteSize: 5_000_000})).toEqual([
    'The android bundle is 5000000 bytes; it must be under 5000000.',
  ]);
});
