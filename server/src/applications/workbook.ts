import {execFile} from 'node:child_process';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import pLimit from 'p-limit';

const TIMEOUT_MS = 120_000;
const MAX_WORKBOOK_BYTES = 512 * 1024 * 1024;

export type SheetOptions = {name: string; isRightToLeft: boolean};

const runInOrder = pLimit(1);

/** JSON Lines, so that the results of several calls can be concatenated. */
export function serializeWorkbookRows(rows: string[][]): string {
  return rows.map(row => `${JSON.stringify(row)}\n`).join('');
}

/**
 * An .xlsx file of text cells, whose first row holds the headings.
 * One is encoded at a time, off the event loop.
 */
export function encodeWorkbook(
  serializedRows: Buffer,
  options: SheetOptions,
): Promise<Buffer> {
  return runInOrder(async () => {
    const execution = promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'workbookProcess.ts', JSON.stringify(options)],
      {
        cwd: path.dirname(fileURLToPath(import.meta.url)),
        encoding: 'buffer',
        timeout: TIMEOUT_MS,
        maxBuffer: MAX_WORKBOOK_BYTES,
      },
    );
    // EPIPE means that the process has exited, which rejects execution.
    execution.child.stdin?.on('error', () => {}).end(serializedRows);
    return (await execution).stdout;
  });
}
