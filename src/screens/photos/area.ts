import type { FeatureArea } from '../../navigation/featureArea';
import { PhotoChooserScreen } from './PhotoChooserScreen';
import { PhotoCompareScreen } from './PhotoCompareScreen';
import { PhotoFormScreen } from './PhotoFormScreen';
import { PhotoLaunchTasks } from './PhotoLaunchTasks';
import { PhotosScreen } from './PhotosScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photosArea: FeatureArea = {
  screens: {
    Photos: PhotosScreen,
    PhotoForm: PhotoFormScreen,
    PhotoViewer: PhotoViewerScreen,
    PhotoCompare: PhotoCompareScreen,
    PhotoChooser: PhotoChooserScreen,
  },
  Provider: PhotoLaunchTasks,
};
