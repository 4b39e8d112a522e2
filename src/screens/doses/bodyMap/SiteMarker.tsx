import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { describeSiteUse } from '../../../domain/doses/describeSiteUse';
import { getSiteRecency, isRecentUse } from '../../../domain/doses/rotation';
import { SITES, type SiteCode } from '../../../domain/doses/sites';
import { useFormatter } from '../../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { FONTS } from '../../../theme/typography';
import { createStylesHook, useTheme } from '../../../theme/useTheme';
import { RECENCY_TONES } from './recencyTones';
import { SuggestionHalo } from './SuggestionHalo';

const FACE_SIZE = 38;
const MAX_SHOWN_DAYS = 99;

interface SiteState {
  daysSinceUse: number | null;
  isSuggested: boolean;
  isSwitchedOff: boolean;
}

interface SiteMarkerProps extends SiteState {
  code: SiteCode;
  position: { x: number; y: number };
  isSelected: boolean;
  onPress(): void;
}

function getMarkerText({ daysSinceUse, isSuggested, isSwitchedOff }: SiteState): string {
  if (isSuggested) return 'Next';
  if (isSwitchedOff) return 'Off';
  if (daysSinceUse === null) return 'New';
  return daysSinceUse > MAX_SHOWN_DAYS ? `${MAX_SHOWN_DAYS}+` : `${daysSinceUse}d`;
}

function getMarkerColors(
  { colors, getToneColors }: Theme,
  { daysSinceUse, isSuggested, isSwitchedOff }: SiteState,
): { face: ViewStyle; text: string } {
  const tone = isSuggested ? 'accent' : RECENCY_TONES[getSiteRecency(daysSinceUse)];
  if (isSwitchedOff) {
    return {
      face: { backgroundColor: colors.input, borderColor: colors.border },
      text: colors.muted,
    };
  }
  if (isSuggested || isRecentUse(daysSinceUse)) {
    return {
      face: { backgroundColor: colors[tone], borderColor: colors.card },
      text: colors.onAccent,
    };
  }
  if (daysSinceUse === null) {
    return {
      face: { backgroundColor: colors.card, borderColor: colors.muted, borderStyle: 'dashed' },
      text: colors.secondary,
    };
  }
  const { tint, onTint } = getToneColors(tone);
  return { face: { backgroundColor: tint, borderColor: colors[tone] }, text: onTint };
}

/** Shows its state as text, so that color is never the only signal. */
export function SiteMarker({
  code,
  position,
  isSelected,
  onPress,
  ...state
}: SiteMarkerProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { face, text } = getMarkerColors(useTheme(), state);
  const labelParts = [
    SITES[code].label,
    describeSiteUse(formatter, state.daysSinceUse),
    state.isSuggested && 'suggested next',
    state.isSwitchedOff && 'switched off',
    isSelected && 'selected',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.target, { left: position.x, top: position.y }, isSelected && styles.selected]}
    >
      {state.isSuggested && <SuggestionHalo />}
      <View style={[styles.face, face]}>
        <AppText allowFontScaling={false} style={[styles.text, { color: text }]}>
          {getMarkerText(state)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.text },
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  text: { fontFamily: FONTS.value, fontSize: 14, lineHeight: 19 },
}));
