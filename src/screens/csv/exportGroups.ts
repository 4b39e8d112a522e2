import type { IconName } from '../../components/Icon';
import type { ExportModule } from '../../domain/export/exportModules';
import type { DisplayUnits } from '../../domain/units/units';
import type { Tone } from '../../theme/theme';

interface ExportRow {
  module: ExportModule;
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
}

export function listExportGroups({
  weightUnit,
  volumeUnit,
}: DisplayUnits): { label: string; rows: ExportRow[] }[] {
  return [
    {
      label: 'Doses and stock',
      rows: [
        {
          module: 'doses',
          title: 'Doses',
          subtitle: 'Product, dose, site and notes',
          icon: 'body',
        },
        {
          module: 'inventory',
          title: 'Inventory',
          subtitle: 'Stock and expiry dates',
          icon: 'cube',
        },
        {
          module: 'schedules',
          title: 'Schedules',
          subtitle: 'Days, times and doses',
          icon: 'calendar',
        },
        {
          module: 'sideEffects',
          title: 'Side effects',
          subtitle: 'Severity and duration',
          icon: 'pulse',
          tone: 'danger',
        },
      ],
    },
    {
      label: 'Food',
      rows: [
        {
          module: 'meals',
          title: 'Meals',
          subtitle: 'Calories and macros',
          icon: 'restaurant',
          tone: 'success',
        },
        {
          module: 'water',
          title: 'Water',
          subtitle: `Every drink, in ${volumeUnit}`,
          icon: 'water',
          tone: 'water',
        },
      ],
    },
    {
      label: 'Trends',
      rows: [
        {
          module: 'weight',
          title: 'Weight',
          subtitle: `Every weigh-in, in ${weightUnit}`,
          icon: 'scale',
        },
        {
          module: 'mood',
          title: 'Mood',
          subtitle: 'Ratings from 1 to 5',
          icon: 'happy',
          tone: 'warning',
        },
        {
          module: 'energy',
          title: 'Energy',
          subtitle: 'Ratings from 1 to 5',
          icon: 'flash',
          tone: 'premium',
        },
        {
          module: 'sleep',
          title: 'Sleep',
          subtitle: 'Times, duration and quality',
          icon: 'moon',
          tone: 'sleep',
        },
        {
          module: 'activity',
          title: 'Activity',
          subtitle: 'Steps and workouts',
          icon: 'footsteps',
          tone: 'success',
        },
        {
          module: 'bloodwork',
          title: 'Bloodwork',
          subtitle: 'Results and reference ranges',
          icon: 'flask',
        },
      ],
    },
  ];
}
