import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SettingChoice } from './SettingChoice';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const FIGURE_OPTIONS = [
  { value: 'male', label: 'Male' },
  { value: 'female', label: 'Female' },
] as const;

export function AppearanceCard(): ReactElement {
  return (
    <Card>
      <AppText variant="label" color="muted" role="heading">
        Appearance
      </AppText>
      <SettingChoice settingKey="theme" label="Theme" options={THEME_OPTIONS} />
      <SettingChoice settingKey="bodyFigure" label="Body map figure" options={FIGURE_OPTIONS} />
    </Card>
  );
}
