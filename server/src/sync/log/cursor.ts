/** A stamp in microseconds as ISO 8601 with six decimals. */
export function stampToCursor(stamp: bigint): string {
  const micros = String(stamp % 1000n).padStart(3, '0');
  return new Date(Number(stamp / 1000n)).toISOString().replace('Z', `${micros}Z`);
}

export function cursorToStamp(cursor: string): bigint {
  const micros = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  return BigInt(Math.max(0, Date.parse(cursor))) * 1000n + BigInt(micros.padEnd(3, '0'));
}
