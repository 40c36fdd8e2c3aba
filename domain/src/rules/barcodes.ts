/** A barcode as it is compared: readers add leading zeros, and spreadsheets drop them. */
export function barcodeKey(code: string): string {
  return code.replace(/[ -]/g, '').toUpperCase().replace(/^0+/, '');
}

function hasCheckDigit(code: string): boolean {
  const weighted = [...code].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((sum, value) => sum + value) % 10 === 0;
}

/** The twelve digits that an eight-digit UPC-E stands for. Its seventh says where the zeros go. */
function expandUpcE(code: string): string {
  const [mode, check] = [code.charAt(6), code.charAt(7)];
  if (mode <= '2') return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${check}`;
  if (mode >= '5') return `${code.slice(0, 6)}0000${mode}${check}`;
  const cut = Number(mode) + 1;
  return `${code.slice(0, cut)}00000${code.slice(cut, 6)}${check}`;
}

/** The long form of a UPC-E, or the short forms of a UPC-A. */
function otherUpcForms(key: string): string[] {
  const [short, long] = [key.padStart(8, '0'), key.padStart(12, '0')];
  if (/^[01]\d{7}$/.test(short)) return [expandUpcE(short)].filter(hasCheckDigit);
  if (!/^[01]\d{11}$/.test(long) || !hasCheckDigit(long)) return [];
  return [
    long.slice(0, 3) + long.slice(8, 11) + long.charAt(3),
    `${long.slice(0, 4)}${long.slice(9, 11)}3`,
    `${long.slice(0, 5)}${long.charAt(10)}4`,
    long.slice(0, 6) + long.charAt(10),
  ]
    .map((start) => start + long.charAt(11))
    .filter((candidate) => expandUpcE(candidate) === long);
}

/** The key of every spelling of a code. A blank code has none. */
export function barcodeKeys(code: string): string[] {
  const key = barcodeKey(code.trim());
  return key ? [key, ...otherUpcForms(key).map(barcodeKey)] : [];
}

export function isSameBarcode(stored: string, scanned: string): boolean {
  return barcodeKeys(scanned).includes(barcodeKey(stored));
}
