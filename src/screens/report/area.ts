import type { FeatureArea } from '../../navigation/featureArea';
import { ReportScreen } from './ReportScreen';

export const reportArea: FeatureArea = { screens: { Report: ReportScreen } };
