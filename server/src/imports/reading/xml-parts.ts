import { Readable } from 'node:stream';
import { IMPORT_LIMITS } from '@shelfround/domain';
import type JSZip from 'jszip';
import { SaxesParser } from 'saxes';
import { overLimit } from '../faults.ts';

/** No spreadsheet comes near these. Past them the parser would hold a whole part in memory. */
const MAX_DEPTH = 64;
const MAX_UNBROKEN_CHARACTERS = 1024 * 1024;

export type Attributes = Record<string, string | undefined>;

type Visitor = {
  open?(tag: string, attributes: Attributes): void;
  /** `text` is what stands between the tag before and this one. */
  close?(tag: string, text: string): void;
  isDone?(): boolean;
};

function unpack(part: JSZip.JSZipObject): Readable {
  return new Readable().wrap(part.nodeStream());
}

function withoutPrefix(tag: string): string {
  return tag.slice(tag.indexOf(':') + 1);
}

/** Measures by unpacking, since the sizes that an archive declares can be false. */
export async function checkUnpackedSize(zip: JSZip): Promise<void> {
  let left = IMPORT_LIMITS.unpackedMegabytes * 1024 * 1024;
  for (const part of zip.file(/./)) {
    for await (const chunk of unpack(part)) {
      left -= (chunk as Buffer).length;
      if (left < 0) throw overLimit(IMPORT_LIMITS.unpackedMegabytes, 'MB once unpacked');
    }
  }
}

/** Streams one XML file of an archive, if it is there, past a visitor. */
export async function visitPart(zip: JSZip, path: string, visitor: Visitor): Promise<void> {
  const part = zip.file(path);
  if (!part) return;
  const parser = new SaxesParser({ position: false });
  let [text, depth, unbroken] = ['', 0, 0];
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_DEPTH) throw new RangeError('The XML is nested too deeply');
    text = '';
    unbroken = 0;
    visitor.open?.(withoutPrefix(name), attributes as Attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    visitor.close?.(withoutPrefix(name), text);
  });
  for await (const chunk of unpack(part).setEncoding('utf8') as AsyncIterable<string>) {
    if (unbroken > MAX_UNBROKEN_CHARACTERS) throw new RangeError('An XML element is too long');
    unbroken += chunk.length;
    parser.write(chunk);
    if (visitor.isDone?.()) return;
  }
  parser.close();
}
