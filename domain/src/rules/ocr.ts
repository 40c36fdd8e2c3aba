const SPACED_THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:[\s'’]\d{3})+(?:[.,]\d{1,2})?(?![.,]?\d)/g;

/** The plain spellings of one run of digits and marks. `1,299` may be either, so both are offered. */
function readings(run: string): string[] {
  const groups = run.split(/[.,]/);
  const [first, ...others] = run.match(/[.,]/g) ?? [];
  if (!first) return [run];

  const isGrouped = (parts: string[]): boolean => /^[1-9]\d{0,2}( \d{3})+$/.test(parts.join(' '));
  const whole =
    isGrouped(groups) && others.every((mark) => mark === first) ? [groups.join('')] : [];
  const lead = groups.slice(0, -1);
  const hasDecimals = others.length === 0 || (others.at(-1) !== first && isGrouped(lead));
  return hasDecimals ? [`${lead.join('')}.${groups.at(-1)}`, ...whole] : whole;
}

/** The numbers in scanned text, as digits with at most one decimal point. A date is not one. */
export function numbersIn(lines: readonly string[]): string[] {
  const runs = lines.flatMap(
    (line) => line.replace(/(^|[\s$€£])([.,]\d)/g, '$1 0$2').match(/\d+(?:[.,]\d+)*/g) ?? [],
  );
  // `1 299,00` may be one price, or a count and a price, so it too is offered both ways.
  const joined = lines
    .flatMap((line) => line.match(SPACED_THOUSANDS) ?? [])
    .map((run) => run.replace(/[^\d.,]/g, ''));
  return [...new Set([...joined, ...runs].flatMap(readings))];
}
