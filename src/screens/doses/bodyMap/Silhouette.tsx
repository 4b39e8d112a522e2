import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BodyPart } from 'react-native-body-highlighter';
import { bodyBack } from 'react-native-body-highlighter/dist/assets/bodyBack';
import { bodyFemaleBack } from 'react-native-body-highlighter/dist/assets/bodyFemaleBack';
import { bodyFemaleFront } from 'react-native-body-highlighter/dist/assets/bodyFemaleFront';
import { bodyFront } from 'react-native-body-highlighter/dist/assets/bodyFront';
import Svg, { G, Path } from 'react-native-svg';
import {
  FIGURE_WIDTH,
  FIGURE_HEIGHT,
  getCenterX,
  getViewBox,
  type Figure,
} from '../../../domain/doses/siteGeometry';
import type { BodySide } from '../../../domain/doses/sites';
import { applyOpacity } from '../../../theme/mixColors';
import { useTheme } from '../../../theme/useTheme';

const CROPPED_PARTS: BodyPart['slug'][] = ['knees', 'tibialis', 'calves', 'ankles', 'feet'];

/** Wide enough to close the gaps between the library's muscle shapes. */
const STROKE_WIDTH = 14;

function listPaths(parts: BodyPart[]): string[] {
  return parts
    .filter(({ slug }) => !CROPPED_PARTS.includes(slug))
    .flatMap(({ path }) => Object.values(path ?? {}).flat());
}

/** The library's female head is tilted and detached from the neck, so the app draws its own. */
function listFemalePaths(parts: BodyPart[], side: BodySide): string[] {
  const head = `M ${getCenterX('female', side)} 80 c 40 0 58 30 60 70 c 2 36 6 58 14 76 q -22 16 -50 10 q 0 34 26 52 h -100 q 26 -18 26 -52 q -28 6 -50 -10 c 8 -18 12 -40 14 -76 c 2 -40 20 -70 60 -70 z`;
  return [head, ...listPaths(parts.filter(({ slug }) => slug !== 'head' && slug !== 'hair'))];
}

const PATHS: Record<Figure, Record<BodySide, string[]>> = {
  male: { front: listPaths(bodyFront), back: listPaths(bodyBack) },
  female: {
    front: listFemalePaths(bodyFemaleFront, 'front'),
    back: listFemalePaths(bodyFemaleBack, 'back'),
  },
};

interface SilhouetteProps {
  figure: Figure;
  side: BodySide;
  /** Points per path unit. */
  scale: number;
}

/** A figure in one flat tone, whose thighs fade into the card below it. */
export const Silhouette = memo(function Silhouette({
  figure,
  side,
  scale,
}: SilhouetteProps): ReactElement {
  const { card, track } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg
        width={FIGURE_WIDTH * scale}
        height={FIGURE_HEIGHT * scale}
        viewBox={getViewBox(figure, side)}
      >
        <G fill={track} stroke={track} strokeWidth={STROKE_WIDTH} strokeLinejoin="round">
          {PATHS[figure][side].map((path, index) => (
            <Path key={index} d={path} />
          ))}
        </G>
      </Svg>
      <LinearGradient colors={[applyOpacity(card, 0), card]} style={styles.fade} />
    </View>
  );
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '13%' },
});
