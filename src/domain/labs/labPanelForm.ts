import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createOptionalDecimalSchema, describeDecimalError } from '../numbers/decimalSchemas';
import { parseDecimal, type DecimalSeparator } from '../numbers/parseDecimal';
import type { LocalDate } from '../time/localDate';
import { getLabFlag, type LabFlag } from './labFlag';
import {
  labMarkerSchema,
  labPanelSchema,
  type LabMarkerValues,
  type LabPanelValues,
  type LabValue,
} from './labResult';
import { COMPARATOR_SIGNS, parseLabValue, splitComparator } from './labValueText';

/** The fields that an earlier result of the same marker can prefill. */
export const DETAIL_FIELD_NAMES = ['unit', 'refLow', 'refHigh'] as const;

type MarkerDetailFields = Record<(typeof DETAIL_FIELD_NAMES)[number], string>;

export interface MarkerFields extends MarkerDetailFields {
  name: string;
  value: string;
}

export interface LabPanelFormValues {
  localDate: LocalDate;
  labName: string;
  markers: MarkerFields[];
}

export const BLANK_MARKER: MarkerFields = {
  name: '',
  value: '',
  unit: '',
  refLow: '',
  refHigh: '',
};

function createLabValueSchema(separator: DecimalSeparator): z.ZodType<LabValue, string> {
  return z.string().transform((text, context) => {
    const labValue = parseLabValue(text, separator);
    if (labValue !== null) return labValue;
    const { numberText } = splitComparator(text);
    context.addIssue(
      numberText === '' ? 'Enter the result.' : describeDecimalError(numberText, separator),
    );
    return z.NEVER;
  });
}

function createMarkerFieldsSchema(
  separator: DecimalSeparator,
): z.ZodType<LabMarkerValues, MarkerFields> {
  const limitSchema = createOptionalDecimalSchema(separator);
  return z
    .object({
      name: labMarkerSchema.shape.name,
      value: createLabValueSchema(separator),
      unit: labMarkerSchema.shape.unit,
      refLow: limitSchema,
      refHigh: limitSchema,
    })
    .transform(({ value, ...fields }) => ({ ...fields, ...value }))
    .pipe(labMarkerSchema);
}

/** Null keeps the index of each error. A wholly blank panel stays, so that it fails validation. */
function skipBlankMarkers(markers: MarkerFields[]): (MarkerFields | null)[] {
  if (markers.every(isBlankMarker)) return markers;
  return markers.map((fields) => (isBlankMarker(fields) ? null : fields));
}

export function createLabPanelFormSchema(
  separator: DecimalSeparator,
  today: LocalDate,
): z.ZodType<LabPanelValues, LabPanelFormValues> {
  const { localDate, labName } = labPanelSchema.shape;
  return z.object({
    localDate: localDate.refine((date) => date <= today, 'This date is in the future.'),
    labName: labName.unwrap().transform((name) => name || null),
    markers: z
      .custom<MarkerFields[]>()
      .transform(skipBlankMarkers)
      .pipe(z.array(createMarkerFieldsSchema(separator).nullable()))
      .transform((markers) => markers.filter((marker) => marker !== null)),
  });
}

export function toMarkerFields(formatter: Formatter, marker: LabMarkerValues): MarkerFields {
  const sign = marker.comparator === null ? '' : COMPARATOR_SIGNS[marker.comparator];
  return {
    name: marker.name,
    value: `${sign}${formatter.formatInput(marker.value)}`,
    unit: marker.unit,
    refLow: formatter.formatInput(marker.refLow),
    refHigh: formatter.formatInput(marker.refHigh),
  };
}

export function toLabPanelFormValues(
  formatter: Formatter,
  panel: LabPanelValues | null,
  today: LocalDate,
): LabPanelFormValues {
  return {
    localDate: panel?.localDate ?? today,
    labName: panel?.labName ?? '',
    markers: panel?.markers.map((marker) => toMarkerFields(formatter, marker)) ?? [BLANK_MARKER],
  };
}

export function hasEqualDetails(first: MarkerDetailFields, second: MarkerDetailFields): boolean {
  return DETAIL_FIELD_NAMES.every((fieldName) => first[fieldName] === second[fieldName]);
}

/** The flag of a marker while it is typed. It is `noRange` until the result can be read. */
export function previewLabFlag(fields: MarkerFields, separator: DecimalSeparator): LabFlag {
  const labValue = parseLabValue(fields.value, separator);
  if (labValue === null) return 'noRange';
  return getLabFlag({
    ...labValue,
    refLow: parseDecimal(fields.refLow, separator),
    refHigh: parseDecimal(fields.refHigh, separator),
  });
}

export function isBlankMarker(fields: MarkerFields): boolean {
  return Object.values(fields).every((text) => text.trim() === '');
}
