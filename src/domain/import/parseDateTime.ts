import { MS_PER_DAY, type LocalDate } from '../time/localDate';
import type { DateOrder, FileDateTime } from './importTypes';
import { padNumber, parseTime } from './parseTime';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MIN_YEAR = 1900;
const MAX_DATE_LENGTH = 60;
/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?\s+/;
const TIME_SEPARATOR_PATTERN = /^(t|,?\s+(at\s+)?)/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.年]\s?(\d{1,2})[-/.月]\s?(\d{1,2})[.日]?(.*)$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})(\D.*|)$/;
/** A two-digit year needs `/` or `.`, because `26-03-02` can also start with the year. */
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.]\s?(\d{1,2})(?:[-/.]\s?(?=\d{4})|[/.])(\d{4}|\d{2})(.*)$/;
const DAY_AND_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th|\.)?[\s/-]([a-z]+)\.?,?[\s/-](\d{4}|\d{2})(.*)$/;
const NAME_AND_DAY_PATTERN =
  /^([a-z]+)\.?[\s/-](\d{1,2})(?:st|nd|rd|th)?,?[\s/-](\d{4}|\d{2})(.*)$/;

type DateParts = Partial<Record<'year' | 'month' | 'day' | 'remainder', string>>;

function normalizeDateText(text: string): string {
  return text.toLowerCase().replace(WEEKDAY_PATTERN, '');
}

function splitDate(text: string, dateOrder: DateOrder): DateParts {
  let match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return { year: match[1], month: match[2], day: match[3], remainder: match[4] };
  const numericMatch = YEAR_LAST_PATTERN.exec(text);
  const dayFirstMatch = DAY_AND_NAME_PATTERN.exec(text) ?? (dateOrder === 'dmy' && numericMatch);
  match = dayFirstMatch || numericMatch || NAME_AND_DAY_PATTERN.exec(text);
  const [, first, second, year, remainder] = match ?? [];
  return dayFirstMatch
    ? { year, month: second, day: first, remainder }
    : { year, month: first, day: second, remainder };
}

function toLocalDate({ year = '', month = '', day = '' }: DateParts): LocalDate | null {
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0);
  const monthNumber = Number(month) || MONTH_PREFIXES.indexOf(month.slice(0, 3)) + 1;
  const date = new Date(Date.UTC(fullYear, monthNumber - 1, Number(day)));
  // Date rolls an invalid day, such as 30 February, over into another month.
  if (fullYear < MIN_YEAR || date.getUTCMonth() !== monthNumber - 1) return null;
  return `${fullYear}-${padNumber(monthNumber)}-${padNumber(Number(day))}`;
}

function fromEpochMs(epochMs: number, isUtc: boolean): FileDateTime {
  const isoText = new Date(Math.round(epochMs / 1000) * 1000).toISOString();
  const localTime = epochMs % MS_PER_DAY === 0 ? null : isoText.slice(11, 16);
  return { localDate: isoText.slice(0, 10), localTime, isUtc: isUtc && localTime !== null };
}

/** Parses a spreadsheet serial number, or a Unix time in seconds or milliseconds. */
function parseNumericDate(text: string): FileDateTime | null {
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) {
    return fromEpochMs((Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL) * MS_PER_DAY, false);
  }
  if (/^1\d{9}(\d{3})?$/.test(text)) return fromEpochMs(Number(text.padEnd(13, '0')), true);
  return null;
}

/** Parses a date with an optional time. `dateOrder` applies only to dates such as `01/05/2026`. */
export function parseDateTime(text: string, dateOrder: DateOrder): FileDateTime | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const parts = splitDate(normalizeDateText(text), dateOrder);
  const localDate = toLocalDate(parts);
  if (localDate === null) return parseNumericDate(text);
  const dateOnly = { localDate, localTime: null, isUtc: false };
  if (!parts.remainder) return dateOnly;
  if (!TIME_SEPARATOR_PATTERN.test(parts.remainder)) return null;
  const time = parseTime(parts.remainder.replace(TIME_SEPARATOR_PATTERN, ''));
  // Exporters write a date without a time as midnight UTC. Converting it would change the day.
  if (time?.isUtc && time.localTime === '00:00') return dateOnly;
  return time && { localDate, ...time };
}

/** True if `text` gives another result, or none, in the other date order. */
export function dependsOnDateOrder(text: string): boolean {
  const [, first, second] = YEAR_LAST_PATTERN.exec(normalizeDateText(text)) ?? [];
  return first !== undefined && Number(first) !== Number(second);
}

/** Returns the date order that `texts` prove. Null if they prove neither or contradict each other. */
export function detectDateOrder(texts: string[]): DateOrder | null {
  const provenOrders = new Set<DateOrder>();
  for (const text of texts) {
    const isDayFirstValid = parseDateTime(text, 'dmy') !== null;
    const isMonthFirstValid = parseDateTime(text, 'mdy') !== null;
    if (isDayFirstValid !== isMonthFirstValid) provenOrders.add(isDayFirstValid ? 'dmy' : 'mdy');
  }
  const [dateOrder = null] = provenOrders;
  return provenOrders.size === 1 ? dateOrder : null;
}
