import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ModuleCard } from '../../components/ModuleCard';
import { StoredPhotoImage } from '../../components/photos/PhotoImage';
import { Screen } from '../../components/screen/Screen';
import { Row, Stack } from '../../components/Stack';
import { ValueText } from '../../components/ValueText';
import { listWeighedPhotos, type WeighedPhoto } from '../../database/photosRepository';
import { computeWeightChange } from '../../domain/photos/nearestWeight';
import { countDaysBetween } from '../../domain/time/localDate';
import { convertFromKg } from '../../domain/units/units';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import type { RouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { describePhoto } from './describePhoto';
import { PhotoWeight } from './PhotoWeight';

interface ComparedPhotoProps {
  label: 'Before' | 'After';
  photo: WeighedPhoto;
  otherPhoto: WeighedPhoto;
}

function ComparedPhoto({ label, photo, otherPhoto }: ComparedPhotoProps): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const sharedPose = photo.pose === otherPhoto.pose ? photo.pose : null;
  return (
    <Stack gap="sm" isFlexible>
      <StoredPhotoImage
        fileName={photo.fileName}
        variant="full"
        label={describePhoto(formatter, photo)}
        style={styles.image}
      />
      <Stack gap="none" style={styles.caption}>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{formatter.formatDate(photo.localDate, 'medium')}</AppText>
        <PhotoWeight photo={photo} align="flex-start" />
      </Stack>
      <Button
        label="Change"
        accessibilityLabel={`Change the ${label} photo`}
        icon="images-outline"
        isCompact
        onPress={() => navigate('PhotoChooser', { keptPhotoId: otherPhoto.id, pose: sharedPose })}
      />
    </Stack>
  );
}

export function PhotoCompareScreen({ route }: RouteProps<'PhotoCompare'>): ReactElement | null {
  const formatter = useFormatter();
  const [before, after] = useJournalQuery(listWeighedPhotos, route.params.photoIds);
  if (!before || !after) return null;
  const dayCount = countDaysBetween(before.localDate, after.localDate);
  const changeKg = computeWeightChange(before.weight, after.weight);
  return (
    <Screen title="Compare">
      <Card style={styles.card}>
        <Row align="stretch">
          <ComparedPhoto label="Before" photo={before} otherPhoto={after} />
          <ComparedPhoto label="After" photo={after} otherPhoto={before} />
        </Row>
      </Card>
      <ModuleCard label="Between the photos" icon="swap-horizontal">
        <Row gap="xl" isWrapping style={styles.figures}>
          <ValueText
            value={formatter.formatNumber(dayCount)}
            suffix={dayCount === 1 ? 'day' : 'days'}
          />
          {changeKg !== null && (
            <ValueText
              value={formatter.formatChange(convertFromKg(changeKg, formatter.weightUnit), 1)}
              suffix={formatter.weightUnit}
            />
          )}
        </Row>
      </ModuleCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  image: { width: '100%', aspectRatio: 9 / 16 },
  caption: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  figures: { rowGap: 0 },
});
