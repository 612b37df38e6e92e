import {XMLParser} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  isArray: name => ['si', 'row', 'c'].includes(name),
});

/** A spreadsheet program reads _xHHHH_ as that UTF-16 code unit. */
function decodeEscapes(text: string): string {
  return text.replace(/_x([0-9A-Fa-f]{4})_/g, (_match, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** The first sheet of an .xlsx file. A cell that is not text reads as undefined. */
export function readWorkbook(content: Uint8Array) {
  const files = unzipSync(content);
  const sheetXml = strFromU8(files['xl/worksheets/sheet1.xml']);
  const strings = parser
    .parse(strFromU8(files['xl/sharedStrings.xml']))
    .sst.si.map(item => decodeEscapes(item.t));
  function readCell(cell) {
    if (cell.v === undefined) {
      return '';
    }
    return cell.t === 's' ? strings[cell.v] : undefined;
  }
  const rows = parser
    .parse(sheetXml)
    .worksheet.sheetData.row.map(row => row.c.map(readCell));
  return {sheetXml, rows};
}
