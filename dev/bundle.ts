import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {findBundleErrors} from './bundle/findBundleErrors';

const OUTPUT_DIRECTORY = '.local/bundles';
// These bundles are only checked, never shipped.
const EXAMPLE_API_URL = 'https://api.example.org';
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    ],
    {env: {HALQA_API_URL: EXAMPLE_API_URL, ...process.env}, stdio: 'inherit'},
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (!hermesc) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${hermesc}`,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-max-diagnostic-width=80',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['android', 'ios'] as const) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} minified, ${formatFileSize(bytecodePath)} as Hermes bytecode`,
  );

  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const bundle = {
    platform,
    byteSize: statSync(bundlePath).size,
    sourcePaths: sourceMap.sources,
  };
  for (const error of findBundleErrors(bundle, process.cwd())) {
    console.error(error);
    process.exitCode = 1;
  }
}
