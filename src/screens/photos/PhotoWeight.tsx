import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { ValueText } from '../../components/ValueText';
import type { WeighedPhoto } from '../../database/photosRepository';
import { useFormatter } from '../../hooks/useFormatter';

interface PhotoWeightProps {
  photo: WeighedPhoto;
  align: 'flex-start' | 'flex-end';
}

/** The weight nearest to a photo, with the day on which it was logged. */
export function PhotoWeight({ photo, align }: PhotoWeightProps): ReactElement {
  const formatter = useFormatter();
  const { weight } = photo;
  if (weight === null) {
    return (
      <AppText variant="caption" color="muted">
        No weight near this date
      </AppText>
    );
  }
  const isSameDay = weight.localDate === photo.localDate;
  return (
    <Stack gap="none" align={align}>
      <ValueText value={formatter.formatWeight(weight.weightKg)} suffix={formatter.weightUnit} />
      <AppText variant="caption" color="muted">
        Weighed {isSameDay ? 'that day' : formatter.formatDate(weight.localDate, 'short')}
      </AppText>
    </Stack>
  );
}
