import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ListCard } from '../../components/lists/ListCard';
import type { ListRowProps } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { MAX_PHOTO_COUNT } from '../../domain/report/photosModule';
import {
  MODULE_TITLES,
  REPORT_MODULES,
  type ReportFormValues,
  type ReportModule,
  type ReportOptions,
} from '../../domain/report/reportOptions';

const MODULE_ROWS: Record<ReportModule, Omit<ListRowProps, 'title'>> = {
  doses: { icon: 'body', subtitle: 'Changes, adherence and sites' },
  weight: { icon: 'scale' },
  sideEffects: { icon: 'pulse', tone: 'danger' },
  bloodwork: { icon: 'flask' },
  nutrition: { icon: 'restaurant', tone: 'success' },
  sleep: { icon: 'moon', tone: 'sleep' },
  ratings: { icon: 'happy', tone: 'warning' },
  activity: { icon: 'footsteps', tone: 'success' },
  photos: {
    icon: 'images',
    tone: 'water',
    subtitle: `Up to ${MAX_PHOTO_COUNT}, across the period`,
  },
};

interface ModulesCardProps {
  control: Control<ReportFormValues, unknown, ReportOptions>;
}

export function ModulesCard({ control }: ModulesCardProps): ReactElement {
  const { value: modules, onChange } = useController({ control, name: 'modules' }).field;
  return (
    <ListCard label="Sections" summary={`${modules.length} of ${REPORT_MODULES.length}`}>
      {REPORT_MODULES.map((module) => (
        <SwitchRow
          key={module}
          {...MODULE_ROWS[module]}
          title={MODULE_TITLES[module]}
          value={modules.includes(module)}
          onChange={(isChosen) =>
            onChange(isChosen ? [...modules, module] : modules.filter((other) => other !== module))
          }
        />
      ))}
    </ListCard>
  );
}
