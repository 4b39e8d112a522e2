import { getActivitySeries } from '../../database/activityRepository';
import { getMetricSeries } from '../../database/bodyMetricsRepository';
import type { Database } from '../../database/database';
import { listDosedProducts, listMarkedDoses } from '../../database/doseMarksRepository';
import { getGoals } from '../../database/goalsRepository';
import { listInjectionsInRange } from '../../database/injectionsRepository';
import { listLabResultsInRange } from '../../database/labsRepository';
import { getNutrientSeries } from '../../database/mealsRepository';
import { listOccurrencesInRange } from '../../database/occurrencesRepository';
import { listAllProducts } from '../../database/productsRepository';
import { getWorkoutMinutesSeries, listPhotosInRange } from '../../database/reportRepository';
import { listScheduleVersions } from '../../database/schedulesRepository';
import { listSideEffectsInRange } from '../../database/sideEffectsRepository';
import { getSleepDurationSeries, getSleepQualitySeries } from '../../database/sleepRepository';
import { getWaterSeries } from '../../database/waterRepository';
import type { Formatter } from '../../domain/format/formatter';
import { widenForAverage } from '../../domain/progress/weightChart';
import { assembleReport } from '../../domain/report/assembleReport';
import { createBloodworkContent } from '../../domain/report/bloodworkModule';
import {
  createActivityContent,
  createNutritionContent,
  createRatingsContent,
  createSleepContent,
} from '../../domain/report/dailyModules';
import { createDosesContent } from '../../domain/report/dosesModule';
import {
  createPhotosContent,
  samplePhotos,
  type ReportedPhoto,
} from '../../domain/report/photosModule';
import type { ModuleContent, Report, ReportContext } from '../../domain/report/reportDocument';
import {
  REPORT_MODULES,
  type ReportModule,
  type ReportOptions,
} from '../../domain/report/reportOptions';
import { createSideEffectsContent } from '../../domain/report/sideEffectsModule';
import { createWeightContent, type WeightRecords } from '../../domain/report/weightModule';
import type { LocalDate } from '../../domain/time/localDate';
import type { PhotoStore } from '../photos/photoStore';

export interface ReportRequest extends ReportOptions {
  database: Database;
  photoStore: Pick<PhotoStore, 'readDataUri'>;
  formatter: Formatter;
  today: LocalDate;
  /** The product whose doses the weight chart marks. Null takes the first. */
  markedProductId: string | null;
}

function findMarkedProduct({
  database,
  modules,
  markedProductId,
  range,
}: ReportRequest): WeightRecords['markedProduct'] {
  if (!modules.includes('doses')) return null;
  const products = listDosedProducts(database);
  const product = products.find(({ id }) => id === markedProductId) ?? products[0];
  return product
    ? { name: product.name, doses: listMarkedDoses(database, product.id, range) }
    : null;
}

async function loadPhotosContent(request: ReportRequest): Promise<ModuleContent | null> {
  const records = listPhotosInRange(request.database, request.range);
  const photos: ReportedPhoto[] = [];
  for (const record of samplePhotos(records)) {
    const dataUri = await request.photoStore.readDataUri(record.fileName, 'thumbnail');
    if (dataUri !== null) photos.push({ ...record, dataUri });
  }
  return createPhotosContent(photos, records.length, request);
}

async function loadContent(
  module: ReportModule,
  request: ReportRequest,
): Promise<ModuleContent | null> {
  const { database, range, today, formatter } = request;
  const context: ReportContext = { range, today, formatter };
  switch (module) {
    case 'doses':
      return createDosesContent(
        {
          products: listAllProducts(database),
          doses: listInjectionsInRange(database, range, null),
          occurrences: listOccurrencesInRange(database, range, today),
          scheduleVersions: listScheduleVersions(database, range),
        },
        context,
      );
    case 'weight':
      return createWeightContent(
        {
          series: getMetricSeries(database, 'weight', widenForAverage(range)),
          targetKg: getGoals(database).weightTargetKg,
          markedProduct: findMarkedProduct(request),
        },
        context,
      );
    case 'sideEffects':
      return createSideEffectsContent(listSideEffectsInRange(database, range), context);
    case 'bloodwork':
      return createBloodworkContent(listLabResultsInRange(database, range), context);
    case 'nutrition':
      return createNutritionContent(
        {
          kcal: getNutrientSeries(database, 'kcal', range),
          proteinG: getNutrientSeries(database, 'proteinG', range),
          carbsG: getNutrientSeries(database, 'carbsG', range),
          fatG: getNutrientSeries(database, 'fatG', range),
          waterMl: getWaterSeries(database, range),
        },
        context,
      );
    case 'sleep':
      return createSleepContent(
        {
          durationMin: getSleepDurationSeries(database, range),
          quality: getSleepQualitySeries(database, range),
        },
        context,
      );
    case 'ratings':
      return createRatingsContent(
        {
          mood: getMetricSeries(database, 'mood', range),
          energy: getMetricSeries(database, 'energy', range),
        },
        context,
      );
    case 'activity':
      return createActivityContent(
        {
          steps: getActivitySeries(database, 'steps', range),
          activeKcal: getActivitySeries(database, 'activeKcal', range),
          workoutMin: getWorkoutMinutesSeries(database, range),
        },
        context,
      );
    case 'photos':
      return loadPhotosContent(request);
  }
}

/** Reads only the chosen modules, so that nothing of the others can reach the report. */
export async function buildReport(request: ReportRequest): Promise<Report> {
  const modules = await Promise.all(
    REPORT_MODULES.filter((module) => request.modules.includes(module)).map(async (module) => ({
      module,
      content: await loadContent(module, request),
    })),
  );
  return assembleReport(modules, request.subjectName, request);
}
