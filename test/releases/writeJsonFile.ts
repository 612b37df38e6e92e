import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';

export async function writeJsonFile(filepath: string, value: unknown) {
  const options = {...(await resolveConfig(filepath)), filepath};
  await writeFile(filepath, await format(JSON.stringify(value), options));
}
