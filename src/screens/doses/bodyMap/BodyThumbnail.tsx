import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FIGURE_HEIGHT, getSitePosition } from '../../../domain/doses/siteGeometry';
import { getSiteSide, SITES, type SiteCode } from '../../../domain/doses/sites';
import { useSetting } from '../../../hooks/useSettings';
import { RADIUS } from '../../../theme/layout';
import type { Tone } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/useTheme';
import { Silhouette } from './Silhouette';

const DOT_SIZE = 14;

interface ThumbnailMarker {
  siteCode: SiteCode;
  /** Null draws a hollow marker. */
  tone: Tone | null;
}

interface BodyThumbnailProps {
  /** The figure shows the side of the first marker, and omits markers on the other side. */
  markers: ThumbnailMarker[];
  height: number;
}

/** Decorative: the text beside it names the sites. */
export function BodyThumbnail({ markers, height }: BodyThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const figure = useSetting('bodyFigure');
  const side = getSiteSide(markers[0]?.siteCode ?? null);
  const scale = height / FIGURE_HEIGHT;
  return (
    <View aria-hidden>
      <Silhouette figure={figure} side={side} scale={scale} />
      {markers
        .filter(({ siteCode }) => SITES[siteCode].side === side)
        .map(({ siteCode, tone }, index) => {
          const { x, y } = getSitePosition(figure, siteCode, scale);
          return (
            <View
              key={index}
              style={[
                styles.dot,
                { left: x, top: y },
                tone ? { backgroundColor: colors[tone] } : styles.hollow,
              ]}
            />
          );
        })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  hollow: { borderWidth: 1, borderColor: colors.muted, backgroundColor: colors.card },
}));
