import { useId, useLayoutEffect } from 'react';
import { useOverlayRegistry } from './OverlayHost';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet that is open while it is mounted. `children` render in `OverlayHost`, so they see
 * the app's contexts but not the screen's.
 */
export function Sheet(props: SheetProps): null {
  const { setOverlay, removeOverlay } = useOverlayRegistry();
  const id = useId();
  useLayoutEffect(() => setOverlay(id, <SheetPanel {...props} />), [id, props, setOverlay]);
  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);
  return null;
}
