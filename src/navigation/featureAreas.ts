import { dosesArea } from '../screens/doses/area';
import { schedulesArea } from '../screens/schedules/area';
import { foodArea } from '../screens/food/area';
import { sideEffectsArea } from '../screens/sideEffects/area';
import { trendsArea } from '../screens/trends/area';
import { photosArea } from '../screens/photos/area';
import { labsArea } from '../screens/labs/area';
import { securityArea } from '../screens/security/area';
import { csvArea } from '../screens/csv/area';
import { premiumArea } from '../screens/premium/area';
import { aiArea } from '../screens/ai/area';
import { insightsArea } from '../screens/insights/area';
import { reportArea } from '../screens/report/area';
import type { FeatureArea } from './featureArea';

export const FEATURE_AREAS: FeatureArea[] = [
  dosesArea,
  schedulesArea,
  foodArea,
  sideEffectsArea,
  trendsArea,
  photosArea,
  labsArea,
  securityArea,
  csvArea,
  premiumArea,
  aiArea,
  insightsArea,
  reportArea,
];
