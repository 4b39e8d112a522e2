import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { FixedScreen } from '../../components/screen/FixedScreen';
import { findCounterpartId, listPhotos } from '../../database/photosRepository';
import type { Pose } from '../../domain/photos/progressPhoto';
import { useJournal } from '../../hooks/useJournal';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RouteProps } from '../../navigation/routes';
import { NoPoseMatches } from './NoPoseMatches';
import { PhotoGrid } from './PhotoGrid';
import { PoseFilter } from './PoseFilter';

export function PhotosScreen({ navigation }: RouteProps<'Photos'>): ReactElement {
  const { database } = useJournal();
  const [pose, setPose] = useState<Pose | null>(null);
  const page = usePagedQuery(listPhotos, pose);
  const [newestPhoto, secondPhoto] = page.records;
  const isEmpty = pose === null && newestPhoto === undefined;
  const addPhoto = (): void => navigation.navigate('PhotoForm', {});

  return (
    <FixedScreen
      title="Photos"
      actions={<IconButton icon="add" label="Add photo" onPress={addPhoto} />}
      toolbar={!isEmpty && <PoseFilter pose={pose} onChange={setPose} />}
      footer={
        newestPhoto &&
        secondPhoto && (
          <Button
            label="Compare photos"
            variant="primary"
            icon="swap-horizontal"
            onPress={() => {
              const counterpartId = findCounterpartId(database, newestPhoto) ?? secondPhoto.id;
              navigation.navigate('PhotoCompare', { photoIds: [counterpartId, newestPhoto.id] });
            }}
          />
        )
      }
    >
      <PhotoGrid
        {...page}
        onSelect={(photoId) => navigation.navigate('PhotoViewer', { photoId, pose })}
        emptyState={
          isEmpty ? (
            <EmptyState
              icon="images"
              title="No photos yet"
              message="Add progress photos to compare them side by side. They are stored encrypted on this phone."
              action={{ label: 'Add first photo', icon: 'add', onPress: addPhoto }}
            />
          ) : (
            <NoPoseMatches onShowAll={() => setPose(null)} />
          )
        }
      />
    </FixedScreen>
  );
}
