import { eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import {
  ACTIVITY_COLUMNS,
  BLOODWORK_COLUMNS,
  createRatingColumns,
  createScheduleColumns,
  createWaterColumns,
  createWeightColumns,
  DOSE_COLUMNS,
  INVENTORY_COLUMNS,
  MEAL_COLUMNS,
  SIDE_EFFECT_COLUMNS,
  SLEEP_COLUMNS,
} from '../domain/export/exportColumns';
import { EXPORT_MODULES, type ExportModule } from '../domain/export/exportModules';
import { formatCsv, type CsvColumns } from '../domain/export/formatCsv';
import type { Formatter } from '../domain/format/formatter';
import type { Database } from './database';
import { getProduct, listActiveProducts } from './productsRepository';
import { listSchedules } from './schedulesRepository';
import { activityDays } from './schema/activity';
import { injections, products } from './schema/doses';
import { meals, waterLogs } from './schema/food';
import { labMarkers, labPanels } from './schema/labs';
import { bodyMetrics, sleepLogs, type BodyMetric } from './schema/progress';
import { scheduleVersions } from './schema/schedules';
import { sideEffects } from './schema/sideEffects';

type TimedTable = typeof sideEffects | typeof meals | typeof waterLogs | typeof sleepLogs;

/** The rows of which a module needs at least one to have a file. */
const MODULE_SOURCES: Record<ExportModule, { table: SQLiteTable; condition?: SQL }> = {
  doses: { table: injections },
  inventory: { table: products, condition: isNull(products.deletedAt) },
  schedules: { table: scheduleVersions, condition: isNull(scheduleVersions.validTo) },
  sideEffects: { table: sideEffects },
  meals: { table: meals },
  water: { table: waterLogs },
  weight: { table: bodyMetrics, condition: eq(bodyMetrics.kind, 'weight') },
  mood: { table: bodyMetrics, condition: eq(bodyMetrics.kind, 'mood') },
  energy: { table: bodyMetrics, condition: eq(bodyMetrics.kind, 'energy') },
  sleep: { table: sleepLogs },
  activity: { table: activityDays },
  bloodwork: { table: labMarkers },
};

export function listModulesWithRecords(database: Database): ExportModule[] {
  return EXPORT_MODULES.filter((module) => {
    const { table, condition } = MODULE_SOURCES[module];
    return database
      .select({ found: sql`1` })
      .from(table)
      .where(condition)
      .limit(1)
      .get();
  });
}

/** Returns the CSV text of all records of `module`, oldest first, in the user's units. */
export function exportModule(
  database: Database,
  module: ExportModule,
  formatter: Formatter,
): string {
  function format<Row>(columns: CsvColumns<Row>, rows: Row[]): string {
    return formatCsv(columns, rows, formatter.locale.decimalSeparator);
  }

  function listRecords<Table extends TimedTable>(table: Table): Table['$inferSelect'][] {
    const rows = database.select().from(table).orderBy(table.localDate, table.at).all();
    // Drizzle cannot resolve the row type of a generic table.
    return rows as Table['$inferSelect'][];
  }

  function listMetrics(kind: BodyMetric['kind']): BodyMetric[] {
    return database
      .select()
      .from(bodyMetrics)
      .where(eq(bodyMetrics.kind, kind))
      .orderBy(bodyMetrics.localDate, bodyMetrics.at)
      .all();
  }

  switch (module) {
    case 'doses':
      return format(
        DOSE_COLUMNS,
        database
          .select({ ...getTableColumns(injections), productName: products.name })
          .from(injections)
          .innerJoin(products, eq(injections.productId, products.id))
          .orderBy(injections.localDate, injections.at)
          .all(),
      );
    case 'inventory':
      return format(INVENTORY_COLUMNS, listActiveProducts(database));
    case 'schedules':
      return format(
        createScheduleColumns(formatter),
        listSchedules(database).map((schedule) => ({
          ...schedule,
          productName: getProduct(database, schedule.productId).name,
        })),
      );
    case 'sideEffects':
      return format(SIDE_EFFECT_COLUMNS, listRecords(sideEffects));
    case 'meals':
      return format(MEAL_COLUMNS, listRecords(meals));
    case 'water':
      return format(createWaterColumns(formatter.volumeUnit), listRecords(waterLogs));
    case 'weight':
      return format(createWeightColumns(formatter.weightUnit), listMetrics('weight'));
    case 'mood':
      return format(createRatingColumns('Mood'), listMetrics('mood'));
    case 'energy':
      return format(createRatingColumns('Energy'), listMetrics('energy'));
    case 'sleep':
      return format(SLEEP_COLUMNS, listRecords(sleepLogs));
    case 'activity':
      return format(
        ACTIVITY_COLUMNS,
        database.select().from(activityDays).orderBy(activityDays.localDate).all(),
      );
    case 'bloodwork':
      return format(
        BLOODWORK_COLUMNS,
        database
          .select({ ...getTableColumns(labPanels), ...getTableColumns(labMarkers) })
          .from(labMarkers)
          .innerJoin(labPanels, eq(labMarkers.panelId, labPanels.id))
          .orderBy(labPanels.localDate, labPanels.id, labMarkers.sortIndex)
          .all(),
      );
  }
}
