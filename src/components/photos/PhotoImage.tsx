import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { PickedPhoto } from '../../services/photos/photoPicker';
import { toJpegDataUri, type PhotoVariant } from '../../services/photos/photoStore';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Larger text would break mid-word in a grid tile. */
const MAX_FONT_SCALES: Record<PhotoVariant, number> = { thumbnail: 1.05, full: 2 };

interface PhotoLayoutProps {
  /** Read by screen readers. Omit it inside a control that has its own label. */
  label?: string;
  /** `cover` crops the photo to fill the frame; `contain` shows all of it. */
  fit?: 'cover' | 'contain';
  /** Must give the frame a size. */
  style: StyleProp<ViewStyle>;
}

interface PhotoFrameProps extends PhotoLayoutProps {
  dataUri: string | null;
  children?: ReactNode;
}

function PhotoFrame({ dataUri, label, fit, style, children }: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {dataUri !== null && (
        <Image
          source={{ uri: dataUri }}
          // The default policy would write the decrypted photo to the disk cache.
          cachePolicy="none"
          contentFit={fit}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

/** A photo that has been picked but not saved. */
export function PickedPhotoImage({
  photo,
  ...layout
}: PhotoLayoutProps & { photo: PickedPhoto }): ReactElement {
  return <PhotoFrame {...layout} dataUri={toJpegDataUri(photo.full)} />;
}

interface StoredPhotoImageProps extends PhotoLayoutProps {
  fileName: string;
  variant: PhotoVariant;
  /** Shows a missing photo as an icon alone, for a frame too small for words. */
  isCompact?: boolean;
}

/** A photo from the store, decrypted in memory. */
export function StoredPhotoImage({
  fileName,
  variant,
  isCompact = false,
  ...layout
}: StoredPhotoImageProps): ReactElement {
  const { photoStore } = useServices();
  const [result, setResult] = useState<{ fileName: string; dataUri: string | null } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void photoStore
      .readDataUri(fileName, variant)
      .catch(() => null)
      .then((dataUri) => isCurrent && setResult({ fileName, dataUri }));
    return () => {
      isCurrent = false;
    };
  }, [photoStore, fileName, variant]);

  // A recycled list cell still holds the result for its previous file.
  const isLoaded = result?.fileName === fileName;
  const isMissing = isLoaded && result.dataUri === null;
  return (
    <PhotoFrame {...layout} dataUri={isLoaded ? result.dataUri : null}>
      {isMissing && <Icon name="image-outline" size={isCompact ? 18 : 28} />}
      {isMissing && !isCompact && (
        <AppText
          variant="captionStrong"
          color="secondary"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        >
          Photo unavailable
        </AppText>
      )}
      {isMissing && !isCompact && variant === 'full' && (
        <AppText variant="caption" color="secondary" isCentered>
          Its file is missing or could not be read.
        </AppText>
      )}
    </PhotoFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.track,
  },
}));
