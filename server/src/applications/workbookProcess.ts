// Runs as a child process: encoding 10,000 rows blocks for seconds.
import {text} from 'node:stream/consumers';
import writeExcelFile from 'write-excel-file/node';
import type {SheetOptions} from './workbook';

const COLUMN_WIDTH = 28;

const {name, isRightToLeft}: SheetOptions = JSON.parse(process.argv[2] ?? '');
const table: string[][] = (await text(process.stdin))
  .trimEnd()
  .split('\n')
  .map(line => JSON.parse(line));
// The "@" format keeps a cell as text even after someone edits it.
const cells = table.map((row, rowIndex) =>
  row.map(value => ({
    value,
    type: String,
    format: '@',
    wrap: true,
    ...(rowIndex === 0 && {fontWeight: 'bold' as const}),
  })),
);
const workbook = await writeExcelFile(cells, {
  sheet: name,
  rightToLeft: isRightToLeft,
  stickyRowsCount: 1,
  columns: table[0]?.map(() => ({width: COLUMN_WIDTH})),
}).toBuffer();
process.stdout.write(workbook);
