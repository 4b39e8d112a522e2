const WEIGHT_WORDS = 'weight|gewicht|poids|peso|vikt|vægt|vekt|paino|waga|вес|体重|체중';
const WEIGHT_PREFIXES = 'recorded|body|my|scale|actual|current|daily|morning|körper';

/** Matched against a header in lower case, without its unit and punctuation. */
const ROLE_PATTERNS = {
  date: /^((measurement|entry|log|weigh in) )?(date|datum|fecha|data|dato|дата|日付|日期|날짜)( ?(and )?time| recorded| of measurement)?$/,
  day: /^day$/,
  time: /^(time( of (day|measurement))?|time ?stamp|(measured|recorded|created) at|measure(ment)? time|(uhr)?zeit|tijd|heure|hora|ora)$/,
  weight: new RegExp(
    `^((${WEIGHT_PREFIXES}) ?)?(${WEIGHT_WORDS})( recorded| value)?$|^body ?mass$|^weigh in$`,
  ),
  unit: /^((weight|dose) )?units?$/,
  deleted: /^(is )?deleted$/,
  shot: /^(shot|jab|injection)s?$/,
  product: /^(product|medication|peptide)$/,
  dose: /^(dose|dosage)$/,
  site: /^(injection )?site$/,
  notes: /^((shot|jab|injection) )?notes?$/,
  pain: /^pain level$/,
  taken: /^taken$/,
  dayNotes: /^day notes$/,
  kcal: /^calories$/,
  proteinG: /^protein$/,
  carbsG: /^carb(ohydrate)?s$/,
  fatG: /^fat$/,
  water: /^water$/,
} satisfies Record<string, RegExp>;

export type ColumnRole = keyof typeof ROLE_PATTERNS;

export interface Column {
  index: number;
  header: string;
  /** In lower case. Empty if the header names none. */
  unit: string;
  role: ColumnRole | null;
}

/** The first column of each role. */
export type ColumnsByRole = Partial<Record<ColumnRole, Column>>;

const ROLES = Object.keys(ROLE_PATTERNS) as ColumnRole[];
const MAX_HEADER_LENGTH = 100;
const BRACKETED_UNIT_PATTERN = /[([]([^)\]]*)[)\]]/;
const TRAILING_UNIT_PATTERN = /(?:^| in | )(kgs?|kilograms|lbs?|pounds|st|stones?|mg|mcg)$/;

export function hasWeightUnit({ unit }: Pick<Column, 'unit'>): boolean {
  return /^(kg|lb)s?$/.test(unit);
}

export function parseColumn(header: string, index: number): Column {
  const words = header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .replace(/([a-z])(Kg|Lb)/, '$1 $2')
    .toLowerCase()
    .replace(/[\s_/:#,.&-]+/g, ' ')
    .trim();
  const unitMatch = BRACKETED_UNIT_PATTERN.exec(words) ?? TRAILING_UNIT_PATTERN.exec(words);
  const name = words.replace(unitMatch?.[0] ?? '', '').trim();
  const unit = unitMatch?.[1]?.trim() ?? '';
  const isWeightByUnit = /^(value|mass|reading)?$/.test(name) && hasWeightUnit({ unit });
  const role = isWeightByUnit ? 'weight' : ROLES.find((key) => ROLE_PATTERNS[key].test(name));
  return { index, header, unit, role: role ?? null };
}

/** Without a Date column, a Day column or else a Time column holds the date. */
export function indexColumns(columns: Column[]): ColumnsByRole {
  const columnsByRole: ColumnsByRole = {};
  for (const column of columns) {
    if (column.role) columnsByRole[column.role] ??= column;
  }
  const { date, day, time } = columnsByRole;
  if (date || day) return { ...columnsByRole, date: date ?? day };
  return { ...columnsByRole, date: time, time: undefined };
}

export function isImportableHeader(cells: string[]): boolean {
  const { date, weight, shot, product, dose } = indexColumns(cells.map(parseColumn));
  return Boolean(date && (weight || shot || (product && dose)));
}
