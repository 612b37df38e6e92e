import {relative, resolve} from 'node:path';

type Bundle = {
  platform: 'android' | 'ios';
  byteSize: number;
  sourcePaths: string[];
};

const ANDROID_BYTE_LIMIT = 5_000_000;
const TOOLING_PATH_PATTERN = /^(dev|test|bench)[/\\]/;

export function findBundleErrors(
  {platform, byteSize, sourcePaths}: Bundle,
  projectRoot: string,
): string[] {
  const errors = sourcePaths
    .map(path => relative(projectRoot, resolve(projectRoot, path)))
    .filter(path => TOOLING_PATH_PATTERN.test(path))
    .map(path => `The ${platform} bundle must not include ${path}.`);

  if (platform === 'android' && byteSize >= ANDROID_BYTE_LIMIT) {
    errors.push(
      `The android bundle is ${byteSize} bytes; it must be under ${ANDROID_BYTE_LIMIT}.`,
    );
  }
  return errors;
}
