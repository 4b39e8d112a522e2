import { and, desc, eq, getTableColumns, gte, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { isFlagged } from '../domain/labs/labFlag';
import { toNameKey, type LabPanelValues, type LabResult } from '../domain/labs/labResult';
import type { DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { deleteRecord, findRecord, insertRecords, isInRange, upsertRecord } from './records';
import { labMarkers, labPanels, type LabPanel } from './schema/labs';

interface LabPanelDetail extends LabPanel {
  /** In the order in which they were entered. */
  markers: LabResult[];
}

export interface LabPanelSummary extends LabPanel {
  markerCount: number;
  flaggedCount: number;
}

/** The cards that fill a tall phone. Each panel costs a count of its markers. */
export const PANEL_PAGE_SIZE = 12;

const NO_LIMIT = -1;

/** Of two results on one date, the one saved later is the newer. */
const NEWEST_RESULT_FIRST = [desc(labPanels.localDate), desc(sql`${labMarkers}.rowid`)];
const NEWEST_PANEL_FIRST = [desc(labPanels.localDate), desc(sql`${labPanels}.rowid`)];

function listResults(database: Database, filter: SQL, order: SQL[], limit = NO_LIMIT): LabResult[] {
  const { localDate, labName } = labPanels;
  return database
    .select({ ...getTableColumns(labMarkers), localDate, labName })
    .from(labMarkers)
    .innerJoin(labPanels, eq(labPanels.id, labMarkers.panelId))
    .where(filter)
    .orderBy(...order)
    .limit(limit)
    .all();
}

/** Inserts the panel, or replaces the one that has its id together with all its markers. */
export function saveLabPanel(database: Database, panel: LabPanelValues & { id: string }): void {
  const { id, localDate, labName, markers } = panel;
  upsertRecord(database, labPanels, { id, localDate, labName });
  database.delete(labMarkers).where(eq(labMarkers.panelId, id)).run();
  insertRecords(
    database,
    labMarkers,
    markers.map((marker, sortIndex) => ({
      ...marker,
      id: `${id}-${sortIndex}`,
      panelId: id,
      sortIndex,
      nameKey: toNameKey(marker.name),
    })),
  );
}

export function deleteLabPanel(database: Database, id: string): void {
  deleteRecord(database, labPanels, id);
}

export function findLabPanel(database: Database, id: string): LabPanelDetail | null {
  const panel = findRecord(database, labPanels, id);
  if (panel === null) return null;
  const order = [sql`${labMarkers.sortIndex}`];
  return { ...panel, markers: listResults(database, eq(labMarkers.panelId, id), order) };
}

export function findLatestLabPanel(database: Database): LabPanelDetail | null {
  const panel = database
    .select({ id: labPanels.id })
    .from(labPanels)
    .orderBy(...NEWEST_PANEL_FIRST)
    .limit(1)
    .get();
  return panel ? findLabPanel(database, panel.id) : null;
}

/** Newest first. */
export function listLabPanels(database: Database, limit: number): LabPanelSummary[] {
  const panels = database
    .select({
      ...getTableColumns(labPanels),
      markerCount: database.$count(labMarkers, eq(labMarkers.panelId, labPanels.id)),
    })
    .from(labPanels)
    .orderBy(...NEWEST_PANEL_FIRST)
    .limit(limit)
    .all();
  const { panelId, comparator, value, refLow, refHigh } = labMarkers;
  const panelIds = panels.map(({ id }) => id);
  // A value strictly between its limits is never flagged, so most rows need not be read.
  const candidates = database
    .select({ panelId, comparator, value, refLow, refHigh })
    .from(labMarkers)
    .where(and(inArray(panelId, panelIds), or(lte(value, refLow), gte(value, refHigh))))
    .all();
  const flaggedCounts = new Map<string, number>();
  for (const marker of candidates.filter(isFlagged)) {
    flaggedCounts.set(marker.panelId, (flaggedCounts.get(marker.panelId) ?? 0) + 1);
  }
  return panels.map((panel) => ({ ...panel, flaggedCount: flaggedCounts.get(panel.id) ?? 0 }));
}

/** The newest result of every marker, ordered by name. */
export function listLatestLabResults(database: Database): LabResult[] {
  const isLatest = sql`${labMarkers.id} in (
    select (
      select ${labMarkers.id} from ${labMarkers}
      join ${labPanels} on ${labPanels.id} = ${labMarkers.panelId}
      where ${labMarkers.nameKey} = markerKeys.nameKey
      order by ${sql.join(NEWEST_RESULT_FIRST, sql`, `)} limit 1
    )
    from (select distinct nameKey from ${labMarkers}) as markerKeys
  )`;
  return listResults(database, isLatest, [sql`${labMarkers.nameKey}`]);
}

/** Newest first. */
export function listMarkerResults(database: Database, limit: number, nameKey: string): LabResult[] {
  return listResults(database, eq(labMarkers.nameKey, nameKey), NEWEST_RESULT_FIRST, limit);
}

/** Newest first, which is the order that `groupIntoSeries` takes. */
export function listLabResultsInRange(database: Database, range: DateRange): LabResult[] {
  return listResults(database, isInRange(labPanels, range), NEWEST_RESULT_FIRST);
}
