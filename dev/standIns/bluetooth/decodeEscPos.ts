import CodepageEncoder, { type Codepage } from '@point-of-sale/codepage-encoder';

const [LF, CR, ESC, FS, GS] = [0x0a, 0x0d, 0x1b, 0x1c, 0x1d];

/** As an Epson printer numbers them. */
const CODE_PAGES: Record<number, Codepage> = {
  0: 'cp437',
  16: 'windows1252',
  17: 'cp866',
  18: 'cp852',
};

/** How many bytes follow each command that a receipt may hold. */
const ARGUMENTS: Record<string, number> = {
  [`${ESC} @`]: 0,
  [`${ESC} E`]: 1,
  [`${ESC} M`]: 1,
  [`${ESC} a`]: 1,
  [`${ESC} t`]: 1,
  [`${FS} .`]: 0,
  [`${GS} V`]: 1,
};

/** The text that a printer would put on paper. It throws on any other command. */
export function decodeEscPos(bytes: ArrayLike<number>): string {
  let letters = CodepageEncoder.getCodepoints('cp437', true);
  let text = '';
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at] ?? 0;
    if (byte === LF) text += '\n';
    else if (byte >= 0x20) text += String.fromCodePoint(letters[byte] ?? 0xfffd);
    else if (byte !== CR) {
      const command = `${byte} ${String.fromCharCode(bytes[at + 1] ?? 0)}`;
      const count = ARGUMENTS[command];
      if (count === undefined) throw new Error(`The printer does not know the command ${command}`);
      if (command === `${ESC} t`)
        letters = CodepageEncoder.getCodepoints(CODE_PAGES[bytes[at + 2] ?? 0] ?? 'ascii', true);
      at += 1 + count;
    }
  }
  return text.trimEnd();
}
