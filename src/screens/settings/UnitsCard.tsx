import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { VOLUME_UNITS, WEIGHT_UNITS } from '../../domain/units/units';
import { SettingChoice } from './SettingChoice';

const WEIGHT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));
const VOLUME_OPTIONS = VOLUME_UNITS.map((unit) => ({ value: unit, label: unit }));

export function UnitsCard(): ReactElement {
  return (
    <Card>
      <AppText variant="label" color="muted" role="heading">
        Units
      </AppText>
      <Row gap="md">
        <Stack isFlexible>
          <SettingChoice settingKey="weightUnit" label="Weight" options={WEIGHT_OPTIONS} />
        </Stack>
        <Stack isFlexible>
          <SettingChoice settingKey="volumeUnit" label="Drinks" options={VOLUME_OPTIONS} />
        </Stack>
      </Row>
    </Card>
  );
}
