import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/layout';
import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface Tile {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** Labelled icon buttons, four to a row. */
export function TileGrid({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <Row gap="none" align="flex-start" isWrapping style={styles.grid}>
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.tile}>
          <IconTile icon={icon} tone={tone} size={50} />
          <AppText variant="small" color="secondary" maxFontSizeMultiplier={1.2} isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.lg, marginHorizontal: -SPACING.sm },
  tile: { width: '25%', alignItems: 'center', gap: 6 },
});
