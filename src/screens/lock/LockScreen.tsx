import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Backdrop } from '../../components/screen/Backdrop';
import { Stack } from '../../components/Stack';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLockStore } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/layout';

const PROMPT_MESSAGE = 'Unlock Ampoule';

export function LockScreen(): ReactElement {
  const { device } = useServices();
  const bottomInset = useBottomInset();
  const { lifecycleState, isAuthenticating, authenticate, unlock } = useStore(useLockStore());
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);

  async function requestUnlock(): Promise<void> {
    setIsPasscodeMissing((await authenticate(PROMPT_MESSAGE)) === 'unavailable');
  }

  /** The owner may have set a passcode since the last check. */
  async function unlockIfPasscodeMissing(): Promise<void> {
    if ((await authenticate(PROMPT_MESSAGE)) === 'unavailable') unlock();
    else setIsPasscodeMissing(false);
  }

  // The prompt itself deactivates the app, so prompting on every activation would loop.
  const hasPrompted = useRef(false);
  const onActive = useEffectEvent(() => {
    if (!hasPrompted.current) void requestUnlock();
    hasPrompted.current = true;
  });
  useEffect(() => {
    if (lifecycleState === 'active') onActive();
  }, [lifecycleState]);

  useEffect(() => {
    Keyboard.dismiss();
    // The back button must not navigate the screens under the lock.
    return device.interceptBackButton(() => undefined);
  }, [device]);

  return (
    <View role="dialog" aria-label="Ampoule is locked" aria-modal style={styles.fill}>
      <Backdrop>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.xl }]}
        >
          <Stack align="center" justify="center" gap="sm" style={styles.hero}>
            <AppMark size={96} />
            <AppText variant="title" color="accent" role="heading" isCentered style={styles.title}>
              Ampoule is locked
            </AppText>
            {!isPasscodeMissing && (
              <AppText color="secondary" isCentered>
                Use your face, your fingerprint or your phone’s passcode.
              </AppText>
            )}
          </Stack>
          {isPasscodeMissing ? (
            <>
              <Notice
                tone="warning"
                message="This phone has no passcode, so the lock cannot check who you are. Set one in your phone’s settings to protect your journal again."
              />
              <Button label="Open my journal" variant="primary" onPress={unlockIfPasscodeMissing} />
            </>
          ) : (
            <Button
              label="Unlock"
              variant="primary"
              icon="lock-open"
              isBusy={isAuthenticating}
              onPress={requestUnlock}
            />
          )}
        </ScrollView>
      </Backdrop>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  hero: { flexGrow: 1, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.md },
});
