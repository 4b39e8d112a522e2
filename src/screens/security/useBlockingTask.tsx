import { useId, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/LoadingState';
import { useOverlayRegistry } from '../../components/overlays/OverlayHost';
import { Scrim } from '../../components/overlays/Scrim';
import { ProgressBar } from '../../components/ProgressBar';
import { waitForPaint } from '../../components/waitForPaint';
import type { PhotoProgress, ProgressListener } from '../../services/backup/backupServices';
import { SPACING } from '../../theme/layout';

interface ProgressDialogProps {
  title: string;
  progress?: PhotoProgress;
}

function ProgressDialog({ title, progress }: ProgressDialogProps): ReactElement {
  const detail = progress
    ? `Photo ${progress.doneCount + 1} of ${progress.totalCount}`
    : 'Keep Ampoule open';
  return (
    <View style={styles.layer}>
      <Scrim onDismiss={() => undefined} />
      <View role="dialog" aria-label={title} aria-modal style={styles.dialog}>
        <LoadingState message={title}>
          {progress && (
            <ProgressBar label="Photos" value={progress.doneCount} max={progress.totalCount} />
          )}
          <AppText variant="caption" color="muted" isCentered>
            {detail}
          </AppText>
        </LoadingState>
      </View>
    </View>
  );
}

type BlockingTaskRunner = <Result>(
  title: string,
  task: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result | null>;

/**
 * The returned function runs `task` under a dialog that cannot be dismissed. A call made while a
 * task runs, such as the second tap of a double tap, resolves to null.
 */
export function useBlockingTask(): BlockingTaskRunner {
  const { setOverlay, removeOverlay } = useOverlayRegistry();
  const id = useId();
  const isRunning = useRef(false);

  return async (title, task) => {
    if (isRunning.current) return null;
    isRunning.current = true;
    setOverlay(id, <ProgressDialog title={title} />);
    try {
      // Key derivation and the table copy block the JavaScript thread.
      await waitForPaint();
      return await task((progress) =>
        setOverlay(id, <ProgressDialog title={title} progress={progress} />),
      );
    } finally {
      removeOverlay(id);
      isRunning.current = false;
    }
  };
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: { width: '100%', maxWidth: 360 },
});
