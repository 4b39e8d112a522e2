import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { countDaysSinceUse, suggestSite, type SiteUses } from '../../../domain/doses/rotation';
import { getMapScale, getSitePosition } from '../../../domain/doses/siteGeometry';
import { listSites, type BodySide, type SiteCode } from '../../../domain/doses/sites';
import type { LocalDate } from '../../../domain/time/localDate';
import { useSetting } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/layout';
import { RecencyLegend } from './RecencyLegend';
import { Silhouette } from './Silhouette';
import { SiteMarker } from './SiteMarker';

export const SIDE_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

/** From the viewer's left to the viewer's right. */
const EDGE_LABELS: Record<BodySide, string[]> = {
  front: ['Your right', 'Your left'],
  back: ['Your left', 'Your right'],
};

interface BodyMapProps {
  side: BodySide;
  uses: SiteUses;
  /** The day up to which each marker counts. */
  date: LocalDate;
  selectedSite?: SiteCode | null;
  onSelect(code: SiteCode): void;
}

export function BodyMap({ side, uses, date, selectedSite, onSelect }: BodyMapProps): ReactElement {
  const figure = useSetting('bodyFigure');
  const disabledSites = useSetting('disabledSites');
  const scale = getMapScale(useWindowDimensions().width - 2 * SPACING.lg);
  const suggestedSite = suggestSite(uses, disabledSites);
  return (
    <Stack gap="xs">
      <View style={styles.figure}>
        <Silhouette figure={figure} side={side} scale={scale} />
        {listSites(side).map((code) => (
          <SiteMarker
            key={code}
            code={code}
            position={getSitePosition(figure, code, scale)}
            daysSinceUse={countDaysSinceUse(uses, code, date)}
            isSuggested={code === suggestedSite}
            isSwitchedOff={disabledSites.includes(code)}
            isSelected={code === selectedSite}
            onPress={() => onSelect(code)}
          />
        ))}
      </View>
      <Row justify="space-between" style={styles.edgeLabels}>
        {EDGE_LABELS[side].map((label) => (
          <AppText key={label} variant="label" color="muted" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        ))}
      </Row>
      <RecencyLegend />
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center' },
  edgeLabels: { position: 'absolute', top: SPACING.lg, left: 0, right: 0 },
});
