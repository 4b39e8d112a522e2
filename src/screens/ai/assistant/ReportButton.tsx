import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/overlays/useConfirm';
import { createReportUrl } from '../../../domain/ai/chat';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/layout';
import { useUrlOpener } from '../../premium/useUrlOpener';

/** Drafts an e-mail to the operator that quotes `reply`. */
export function ReportButton({ reply }: { reply: string }): ReactElement | null {
  const { supportEmail } = useServices();
  const confirm = useConfirm();
  const openUrl = useUrlOpener(`No mail app could be opened. Please write to ${supportEmail}.`);
  if (supportEmail === null) return null;

  const confirmReport = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Report this answer?',
      message: `Tell us if it is offensive, unsafe or wrong. This drafts an e-mail to ${supportEmail} with the answer only, which you can edit before you send it.`,
      confirmLabel: 'Draft e-mail',
    });
    if (isConfirmed) openUrl(createReportUrl(supportEmail, reply));
  };

  return (
    <Button
      label="Report"
      accessibilityLabel="Report this answer"
      icon="flag-outline"
      variant="plain"
      isCompact
      style={styles.button}
      onPress={confirmReport}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginRight: -SPACING.sm, marginVertical: -SPACING.xs },
});
