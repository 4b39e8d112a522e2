import type { FeatureArea } from '../../navigation/featureArea';
import { CsvExportScreen } from './CsvExportScreen';
import { CsvImportScreen } from './CsvImportScreen';

export const csvArea: FeatureArea = {
  screens: { CsvImport: CsvImportScreen, CsvExport: CsvExportScreen },
};
