import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'warning' | 'danger';
  onUndo?(): void;
}

export function showToast(content: ToastContent): void {
  const isRoutine = !content.onUndo && (content.tone ?? 'success') === 'success';
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: isRoutine ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
