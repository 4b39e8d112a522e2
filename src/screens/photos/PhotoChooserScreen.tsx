import { useState, type ReactElement } from 'react';
import { FixedScreen } from '../../components/screen/FixedScreen';
import { listPhotos } from '../../database/photosRepository';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RouteProps } from '../../navigation/routes';
import { NoPoseMatches } from './NoPoseMatches';
import { PhotoGrid } from './PhotoGrid';
import { PoseFilter } from './PoseFilter';

/** Replaces one photo of a comparison. */
export function PhotoChooserScreen({
  route,
  navigation,
}: RouteProps<'PhotoChooser'>): ReactElement {
  const { keptPhotoId } = route.params;
  const [pose, setPose] = useState(route.params.pose);
  const { records, loadMore } = usePagedQuery(listPhotos, pose);
  return (
    <FixedScreen title="Choose a photo" toolbar={<PoseFilter pose={pose} onChange={setPose} />}>
      <PhotoGrid
        records={records.filter(({ id }) => id !== keptPhotoId)}
        loadMore={loadMore}
        onSelect={(photoId) =>
          navigation.popTo('PhotoCompare', { photoIds: [keptPhotoId, photoId] })
        }
        emptyState={<NoPoseMatches onShowAll={() => setPose(null)} />}
      />
    </FixedScreen>
  );
}
