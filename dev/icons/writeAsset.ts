import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';

export async function writeAsset(
  path: string,
  content: string | Buffer,
): Promise<void> {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, content);
}
