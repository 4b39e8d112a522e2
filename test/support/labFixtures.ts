import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/database';
import { saveLabPanel } from '../../src/database/labsRepository';
import { toNameKey, type LabMarkerValues, type LabResult } from '../../src/domain/labs/labResult';
import type { LocalDate } from '../../src/domain/time/localDate';

const DEFAULT_MARKER: LabMarkerValues = {
  name: 'HbA1c',
  comparator: null,
  value: 5.3,
  unit: '%',
  refLow: 4.5,
  refHigh: 5.6,
};

export function createLabResult(overrides: Partial<LabResult> = {}): LabResult {
  return {
    ...DEFAULT_MARKER,
    id: randomUUID(),
    panelId: 'panel',
    nameKey: toNameKey(overrides.name ?? DEFAULT_MARKER.name),
    localDate: '2027-01-04',
    labName: null,
    ...overrides,
  };
}

/** Each marker overrides an HbA1c of 5.3 % with the range 4.5–5.6. Returns the panel's id. */
export function seedLabPanel(
  database: Database,
  localDate: LocalDate,
  markers: Partial<LabMarkerValues>[] = [{}],
): string {
  const id = randomUUID();
  saveLabPanel(database, {
    id,
    localDate,
    labName: 'City Lab',
    markers: markers.map((marker) => ({ ...DEFAULT_MARKER, ...marker })),
  });
  return id;
}
