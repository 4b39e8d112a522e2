import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { VirtualList } from '../../components/lists/VirtualList';
import { StoredPhotoImage } from '../../components/photos/PhotoImage';
import { Row, Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { ProgressPhoto } from '../../database/schema/photos';
import { GRID_COLUMN_COUNT, layoutPhotoGrid } from '../../domain/photos/photoGrid';
import { POSE_LABELS } from '../../domain/photos/progressPhoto';
import { useFormatter } from '../../hooks/useFormatter';
import type { PagedRecords } from '../../hooks/usePagedQuery';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { describePhoto } from './describePhoto';

const COLUMN_INDEXES = Array.from({ length: GRID_COLUMN_COUNT }, (_, index) => index);

interface PhotoTileProps {
  photo: ProgressPhoto;
  onSelect(photoId: string): void;
}

function PhotoTile({ photo, onSelect }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <Touchable
      aria-label={describePhoto(formatter, photo)}
      onPress={() => onSelect(photo.id)}
      style={styles.tile}
    >
      <StoredPhotoImage fileName={photo.fileName} variant="thumbnail" style={styles.image} />
      <Row gap="none" justify="space-between" align="baseline" isWrapping style={styles.caption}>
        <AppText variant="captionStrong">{formatter.formatDate(photo.localDate, 'short')}</AppText>
        {photo.pose !== null && (
          <AppText variant="small" color="muted">
            {POSE_LABELS[photo.pose]}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

interface PhotoGridProps extends PagedRecords<ProgressPhoto> {
  emptyState: ReactElement;
  onSelect(photoId: string): void;
}

/** Thumbnails under year headings. Only the rows on screen are decrypted. */
export function PhotoGrid({
  records,
  loadMore,
  emptyState,
  onSelect,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const rows = useMemo(() => layoutPhotoGrid(records), [records]);
  return (
    <VirtualList
      items={rows}
      getKey={(row) => row.photos.map(({ id }) => id).join()}
      onEndReached={loadMore}
      emptyState={emptyState}
      renderItem={({ year, startsYear, photos }) => (
        <Stack gap="sm">
          {startsYear && (
            <AppText variant="label" color="secondary" role="heading" style={styles.year}>
              {year}
            </AppText>
          )}
          <Row align="stretch">
            {COLUMN_INDEXES.map((index) => (
              <View key={index} style={styles.cell}>
                {photos[index] && <PhotoTile photo={photos[index]} onSelect={onSelect} />}
              </View>
            ))}
          </Row>
        </Stack>
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  year: { paddingTop: SPACING.xs },
  cell: { flex: 1 },
  tile: {
    flexGrow: 1,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  image: { width: '100%', aspectRatio: 3 / 4 },
  caption: { paddingHorizontal: SPACING.xs, paddingTop: 6, paddingBottom: 2 },
}));
