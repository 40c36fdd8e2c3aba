import { posix } from 'node:path';
import JSZip from 'jszip';
import { SheetSize } from './sheet-size.ts';
import { checkUnpackedSize, visitPart } from './xml-parts.ts';

/** The ids of the date formats that every workbook has without declaring them. */
const BUILT_IN_DATE = /^(1[4-7]|22|2[7-9]|3[01])$/;

/** A date, or the least number of digits: the format 00000 shows 501 as 00501. */
type NumberStyle = 'date' | number;

/** What the sheets of an XLSX file share. */
export type Workbook = {
  zip: JSZip;
  /** Those that are not hidden. */
  sheets: { name: string; path: string }[];
  countsFrom1904: boolean;
  strings: string[];
  styles: NumberStyle[];
};

/** XML cannot hold control characters, so a workbook writes them as _x000D_. */
export function unescapeText(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

async function readStrings(zip: JSZip, path = ''): Promise<string[]> {
  const strings: string[] = [];
  const size = new SheetSize();
  let runs: string[] = [];
  await visitPart(zip, path, {
    close(tag, text) {
      if (tag === 't' || tag === 'si')
        size.add(tag === 'si' ? 1 : 0, tag === 't' ? text.length : 0);
      if (tag === 't') runs.push(text);
      // A guide to pronunciation, which the cell does not show.
      if (tag === 'rPh') runs.pop();
      if (tag !== 'si') return;
      strings.push(unescapeText(runs.join('')));
      runs = [];
    },
  });
  return strings;
}

async function readStyles(zip: JSZip, path = ''): Promise<NumberStyle[]> {
  const formats = new Map<string, string>();
  let styles: NumberStyle[] = [];
  await visitPart(zip, path, {
    open(tag, { numFmtId = '', formatCode = '' }) {
      if (tag === 'numFmt')
        formats.set(numFmtId, formatCode.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
      if (tag === 'cellXfs') styles = [];
      if (tag !== 'xf') return;
      const format = formats.get(numFmtId) ?? '';
      if (BUILT_IN_DATE.test(numFmtId) || /[dy]/i.test(format)) styles.push('date');
      else styles.push(/^0+$/.test(format) ? format.length : 0);
    },
  });
  return styles;
}

export async function openWorkbook(bytes: Buffer): Promise<Workbook> {
  const zip = await JSZip.loadAsync(bytes);
  await checkUnpackedSize(zip);
  // A damaged part can unpack to other digits. This unpacks them all, so it comes after the size.
  await JSZip.loadAsync(bytes, { checkCRC32: true });

  /** Each part's path, under both its id and its type. */
  const paths = new Map<string | undefined, string>();
  await visitPart(zip, 'xl/_rels/workbook.xml.rels', {
    open(_, { Id, Type = '', Target }) {
      if (!Target) return;
      const path = posix.resolve('/xl', Target).slice(1);
      paths.set(Id, path).set(posix.basename(Type), path);
    },
  });

  const sheets: Workbook['sheets'] = [];
  let countsFrom1904 = false;
  await visitPart(zip, 'xl/workbook.xml', {
    open(tag, { name = '', state = 'visible', date1904, 'r:id': id }) {
      if (date1904 === '1' || date1904 === 'true') countsFrom1904 = true;
      if (tag === 'sheet' && state === 'visible') sheets.push({ name, path: paths.get(id) ?? '' });
    },
  });
  return {
    zip,
    sheets,
    countsFrom1904,
    strings: await readStrings(zip, paths.get('sharedStrings')),
    styles: await readStyles(zip, paths.get('styles')),
  };
}
