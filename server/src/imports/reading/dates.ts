import { day, type DateOrder } from '@shelfround/domain';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const TIME = /[t\s,]+\d{1,2}:\d\d.*$/;
const ORDINAL = /(?<=\d)(st|nd|rd|th)\b/;

/** Spreadsheets count days from here. Numbers outside 1990 to 2099 are not taken for dates. */
const SERIAL = { start: Date.UTC(1899, 11, 30), least: 32_874, most: 73_050 };

export function dayOfSerial(days: number): string | undefined {
  if (days < SERIAL.least || days > SERIAL.most) return undefined;
  return new Date(SERIAL.start + days * 86_400_000).toISOString().slice(0, 10);
}

function dayOf(year = '', month = '', dayOfMonth = ''): string | undefined {
  const named = month.length < 3 ? -1 : MONTHS.findIndex((name) => name.startsWith(month));
  const parts = [named < 0 ? month : String(named + 1), dayOfMonth].map((part) =>
    part.padStart(2, '0'),
  );
  if (!/^(19|20)?\d\d$/.test(year)) return undefined;
  return day.safeParse([year.padStart(4, '20'), ...parts].join('-')).data;
}

/** The day that the text spells, if it spells one. `order` matters only where the text leaves it open. */
export function spelledDate(text: string, order: DateOrder): string | undefined {
  const bare = text
    .slice(0, 80)
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '')
    .replace(TIME, '');
  if (/^\d{8}$/.test(bare)) return dayOf(bare.slice(0, 4), bare.slice(4, 6), bare.slice(6));
  if (/^\d{5}([.,]\d+)?$/.test(bare)) return dayOfSerial(parseInt(bare));

  const [first = '', second = '', third, more] = bare.match(/\d+|[a-z]+/g) ?? [];
  if (more) return undefined;
  if (/^\d{4}$/.test(first)) return dayOf(first, second, third);
  const isMonthFirst = /\D/.test(first) || (order === 'monthFirst' && !/\D/.test(second));
  return isMonthFirst ? dayOf(third, first, second) : dayOf(third, second, first);
}

/** The order that the text proves: 25/03/2027 proves the day first, while 05/03/2027 proves nothing. */
export function provenOrder(text: string): DateOrder | undefined {
  const [dayFirst, monthFirst] = [spelledDate(text, 'dayFirst'), spelledDate(text, 'monthFirst')];
  if (Boolean(dayFirst) === Boolean(monthFirst)) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}
