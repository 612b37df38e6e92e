import {execFile} from 'node:child_process';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import pLimit from 'p-limit';

const TIMEOUT_MS = 120_000;
const MAX_WORKBOOK_BYTES = 512 * 1024 * 1024;

/** The first row of table holds the headings. */
export type Sheet = {name: string; isRightToLeft: boolean; table: string[][]};

const runInOrder = pLimit(1);

/** An .xlsx file of text cells. One is encoded at a time, off the event loop. */
export function encodeWorkbook(sheet: Sheet): Promise<Buffer> {
  return runInOrder(async () => {
    const execution = promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'workbookProcess.ts'],
      {
        cwd: path.dirname(fileURLToPath(import.meta.url)),
        encoding: 'buffer',
        timeout: TIMEOUT_MS,
        maxBuffer: MAX_WORKBOOK_BYTES,
      },
    );
    // EPIPE means that the process has exited, which rejects execution.
    execution.child.stdin?.on('error', () => {}).end(JSON.stringify(sheet));
    return (await execution).stdout;
  });
}
