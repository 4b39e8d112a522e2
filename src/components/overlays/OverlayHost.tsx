import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../hooks/createRequiredContext';

interface OverlayRegistry {
  /** Adds the overlay `id` on top, or replaces its content. */
  setOverlay(id: string, content: ReactNode): void;
  removeOverlay(id: string): void;
}

const [OverlayContext, useOverlayRegistry] = createRequiredContext<OverlayRegistry>('OverlayHost');
export { useOverlayRegistry };

/**
 * Draws sheets and dialogs above `children`, and hides all but the top layer from screen readers.
 * They are ordinary views, not native modals, so that the lock screen covers them.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: (id, content) => setOverlays((current) => new Map(current).set(id, content)),
      removeOverlay: (id) =>
        setOverlays((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );
  return (
    <OverlayContext value={registry}>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.base}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View key={id} aria-hidden={index < overlays.size - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ base: { flex: 1 } });
