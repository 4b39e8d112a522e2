import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { StoredPhotoImage } from '../../components/photos/PhotoImage';
import { FixedScreen } from '../../components/screen/FixedScreen';
import { Row, Stack } from '../../components/Stack';
import { findViewedPhoto } from '../../database/photosRepository';
import { POSE_LABELS } from '../../domain/photos/progressPhoto';
import { useDeletion } from '../../hooks/useDeletion';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import type { RouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { describePhoto } from './describePhoto';
import { PhotoWeight } from './PhotoWeight';
import { usePhotoDeletion } from './usePhotoDeletion';
import { ZoomableView } from './ZoomableView';

export function PhotoViewerScreen({
  route,
  navigation,
}: RouteProps<'PhotoViewer'>): ReactElement | null {
  const formatter = useFormatter();
  const confirmDeletion = useDeletion();
  const createDeletion = usePhotoDeletion();
  const photo = useJournalQuery(findViewedPhoto, route.params.photoId, route.params.pose);
  useGoBackWhen(photo === null);
  if (photo === null) return null;
  const { id, pose, newerId, olderId, counterpartId } = photo;

  function showPhoto(photoId: string | null): void {
    if (photoId !== null) navigation.setParams({ photoId });
  }

  return (
    <FixedScreen
      title="Photo"
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit photo"
            onPress={() => navigation.navigate('PhotoForm', { photoId: id })}
          />
          <IconButton
            icon="trash-outline"
            label="Delete photo"
            tone="danger"
            onPress={() => confirmDeletion(createDeletion(photo))}
          />
        </>
      }
      footer={
        <Card style={styles.details}>
          <Row justify="space-between">
            <Stack gap="none" isFlexible aria-live="polite">
              <AppText variant="heading">{formatter.formatDate(photo.localDate, 'medium')}</AppText>
              <AppText variant="caption" color="muted">
                {formatter.formatTime(photo.localTime)}
                {pose !== null && ` · ${POSE_LABELS[pose]}`}
              </AppText>
            </Stack>
            <PhotoWeight photo={photo} align="flex-end" />
          </Row>
          {counterpartId !== null && (
            <Row>
              <IconButton
                icon="chevron-back"
                label="Newer photo"
                isDisabled={newerId === null}
                onPress={() => showPhoto(newerId)}
              />
              <Button
                label="Compare"
                variant="primary"
                icon="swap-horizontal"
                isCompact
                isFlexible
                onPress={() =>
                  navigation.navigate('PhotoCompare', { photoIds: [counterpartId, id] })
                }
              />
              <IconButton
                icon="chevron-forward"
                label="Older photo"
                isDisabled={olderId === null}
                onPress={() => showPhoto(olderId)}
              />
            </Row>
          )}
        </Card>
      }
    >
      <Stack isFlexible style={styles.stage}>
        <ZoomableView
          key={id}
          onSwipe={(direction) => showPhoto(direction === 'left' ? olderId : newerId)}
        >
          <StoredPhotoImage
            fileName={photo.fileName}
            variant="full"
            fit="contain"
            label={describePhoto(formatter, photo)}
            style={styles.image}
          />
        </ZoomableView>
      </Stack>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  image: { flex: 1 },
  details: { paddingVertical: SPACING.md },
});
