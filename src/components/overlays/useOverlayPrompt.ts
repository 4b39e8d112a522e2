import { useId, type ReactNode } from 'react';
import { useOverlayRegistry } from './OverlayHost';

type OverlayPrompt = <Result>(
  renderOverlay: (resolve: (result: Result) => void) => ReactNode,
) => Promise<Result>;

/** The returned function shows an overlay until that overlay calls `resolve`. */
export function useOverlayPrompt(): OverlayPrompt {
  const { setOverlay, removeOverlay } = useOverlayRegistry();
  const id = useId();
  return (renderOverlay) =>
    new Promise((resolve) => {
      setOverlay(
        id,
        renderOverlay((result) => {
          removeOverlay(id);
          resolve(result);
        }),
      );
    });
}
