import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { SiteUses } from '../../../domain/doses/rotation';
import { getSiteSide, type SiteCode } from '../../../domain/doses/sites';
import type { LocalDate } from '../../../domain/time/localDate';
import { BodyMap, SIDE_OPTIONS } from '../bodyMap/BodyMap';

interface SiteSheetProps {
  uses: SiteUses;
  date: LocalDate;
  selectedSite: SiteCode | null;
  onSelect(code: SiteCode | null): void;
  onClose(): void;
}

export function SiteSheet({ onClose, ...map }: SiteSheetProps): ReactElement {
  const [side, setSide] = useState(getSiteSide(map.selectedSite));
  return (
    <Sheet title="Choose a site" onClose={onClose}>
      <SegmentedControl
        label="Side of the body"
        options={SIDE_OPTIONS}
        value={side}
        onChange={setSide}
      />
      <BodyMap {...map} side={side} />
      <Button label="No site" variant="plain" isCompact onPress={() => map.onSelect(null)} />
    </Sheet>
  );
}
