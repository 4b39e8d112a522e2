import type { OccurrenceKey } from '../../domain/schedules/occurrences';

type PressListener = (occurrence: OccurrenceKey) => void;

interface PressChannel {
  publish: PressListener;
  subscribe(listener: PressListener): () => void;
}

/** Buffers the latest tap while there is no listener, as during a cold start or behind the lock. */
export function createPressChannel(): PressChannel {
  let currentListener: PressListener | null = null;
  let bufferedPress: OccurrenceKey | null = null;

  function publish(occurrence: OccurrenceKey): void {
    bufferedPress = currentListener ? null : occurrence;
    currentListener?.(occurrence);
  }

  return {
    publish,
    subscribe(listener) {
      currentListener = listener;
      if (bufferedPress) publish(bufferedPress);
      return () => {
        currentListener = null;
      };
    },
  };
}
