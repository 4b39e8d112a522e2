import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { RatingKind } from '../../../domain/progress/bodyMetric';
import { getRatingLabel, RATING_SCALES } from '../../../domain/progress/ratings';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';

/** The groups share a line in a full-width card, and wrap in a half-width one. */
const RATING_GROUPS = [
  [1, 2, 3],
  [4, 5],
];

const FACE_INSET = 3;

interface RatingButtonsProps {
  kind: RatingKind;
  highlightedRating: number | null;
  onPress(rating: number): void;
}

export function RatingButtons({
  kind,
  highlightedRating,
  onPress,
}: RatingButtonsProps): ReactElement {
  const theme = useTheme();
  const { color } = RATING_SCALES[kind];
  const { tint, border, onTint } = theme.getToneColors(color);

  function renderButton(rating: number): ReactElement {
    const isHighlighted = rating === highlightedRating;
    const backgroundColor = isHighlighted ? theme.colors[color] : tint;
    return (
      <Touchable
        key={rating}
        aria-label={`Log ${kind} ${rating}, ${getRatingLabel(kind, rating)}`}
        onPress={() => onPress(rating)}
        style={styles.button}
      >
        <View
          style={[
            styles.face,
            { backgroundColor, borderColor: isHighlighted ? backgroundColor : border },
          ]}
        >
          <AppText
            variant="value"
            style={{ color: isHighlighted ? theme.colors.onAccent : onTint }}
          >
            {rating}
          </AppText>
        </View>
      </Touchable>
    );
  }

  // On a 320 pt phone, three touch targets overflow evenly into the card's padding.
  return (
    <Row justify="center" style={styles.container}>
      <Row gap="none" isWrapping style={styles.buttons}>
        {RATING_GROUPS.map((ratings) => (
          <Row
            key={ratings[0]}
            gap="none"
            style={{ flexGrow: ratings.length, flexBasis: ratings.length * MIN_TOUCH_SIZE }}
          >
            {ratings.map(renderButton)}
          </Row>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, minWidth: 3 * MIN_TOUCH_SIZE },
  container: {
    marginTop: 'auto',
    marginBottom: -FACE_INSET,
    marginHorizontal: -FACE_INSET,
  },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: FACE_INSET },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
