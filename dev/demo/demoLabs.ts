import type { LabMarker, LabPanel } from '../../src/database/schema/labs';
import { roundTo } from '../../src/domain/numbers/roundTo';
import type { DemoDay } from './demoDay';
import type { Random } from './random';

const PANEL_INTERVAL_DAYS = 91;
const LATEST_PANEL_DAYS_AGO = 7;

/** Each value moves from `initial`, long ago, to `latest`. */
const MARKERS = [
  { name: 'HbA1c', unit: '%', refLow: 4.5, refHigh: 5.6, initial: 6.6, latest: 5.3 },
  { name: 'Fasting glucose', unit: 'mg/dL', refLow: 70, refHigh: 99, initial: 118, latest: 92 },
  { name: 'LDL cholesterol', unit: 'mg/dL', refLow: null, refHigh: 100, initial: 150, latest: 108 },
  { name: 'HDL cholesterol', unit: 'mg/dL', refLow: 40, refHigh: null, initial: 41, latest: 52 },
  { name: 'ALT', unit: 'U/L', refLow: 7, refHigh: 45, initial: 44, latest: 27 },
];

export function createDemoLabs(
  days: DemoDay[],
  random: Random,
): { panels: LabPanel[]; markers: LabMarker[] } {
  const panelDays = days.filter(
    ({ daysAgo }) => daysAgo % PANEL_INTERVAL_DAYS === LATEST_PANEL_DAYS_AGO,
  );
  return {
    panels: panelDays.map((day) => ({
      id: `demo-panel-${day.index}`,
      localDate: day.localDate,
      labName: day.daysAgo < 120 ? 'City Lab' : 'Clinic',
    })),
    markers: panelDays.flatMap((day) =>
      MARKERS.map(({ initial, latest, ...marker }, sortIndex) => {
        const trend = initial + (latest - initial) * Math.exp(-day.daysAgo / 240);
        return {
          ...marker,
          id: `demo-marker-${day.index}-${sortIndex}`,
          panelId: `demo-panel-${day.index}`,
          sortIndex,
          nameKey: marker.name.toLowerCase(),
          comparator: null,
          value: roundTo(random.drawNormal(trend, trend / 100), latest < 10 ? 1 : 0),
        };
      }),
    ),
  };
}
