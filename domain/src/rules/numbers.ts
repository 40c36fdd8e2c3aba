/** A number typed on any keypad: one comma or point as the decimal mark. Anything else is NaN. */
export function parseTypedNumber(typed: string): number {
  const text = typed.trim();
  return /^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
