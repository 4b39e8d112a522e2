import { showToast } from '../../components/overlays/showToast';
import { useServices } from '../../hooks/useServices';

/** The returned function opens `url` outside the app, and reports a failure with a toast. */
export function useUrlOpener(
  failureMessage = 'That page could not be opened.',
): (url: string) => void {
  const { openUrl } = useServices();
  return (url) => {
    openUrl(url).catch(() => showToast({ message: failureMessage, tone: 'danger' }));
  };
}
