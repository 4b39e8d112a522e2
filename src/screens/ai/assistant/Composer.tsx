import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { LIMITS } from '../../../../functions/src/contract';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasPremium } from '../../../hooks/usePremium';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/layout';
import { FONTS } from '../../../theme/typography';
import { createStylesHook, useTheme } from '../../../theme/useTheme';
import { OfflineNotice } from '../OfflineNotice';
import { useIsOnline } from '../useIsOnline';
import type { QuestionDraft } from './useQuestionDraft';

interface ComposerProps {
  draft: QuestionDraft;
  isWaiting?: boolean;
}

/** The question box. Without Premium, it says so instead. */
export function Composer({ draft, isWaiting = false }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { formatNumber } = useFormatter();
  const { navigate } = useNavigation();
  const hasPremium = useHasPremium();
  const isOnline = useIsOnline();
  const isTooLong = draft.text.length > LIMITS.questionLength;
  const lengthError = `Shorten your question to ${formatNumber(LIMITS.questionLength)} characters.`;
  useAnnouncement(isTooLong ? lengthError : null);

  if (!hasPremium) {
    return (
      <Notice
        tone="premium"
        icon="sparkles"
        message="Your conversations are still yours to read. New questions need Premium."
        action={{ label: 'See Premium', onPress: () => navigate('Paywall') }}
      />
    );
  }
  return (
    <>
      {!isOnline && <OfflineNotice feature="assistant" />}
      {isTooLong && (
        <AppText variant="captionStrong" role="alert" isCentered>
          {lengthError}
        </AppText>
      )}
      <Row align="flex-end" style={styles.box}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask a general question"
          placeholderTextColor={colors.muted}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.5}
          multiline
          numberOfLines={draft.text === '' ? 1 : undefined}
          value={draft.text}
          onChangeText={draft.setText}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={!isOnline || isWaiting || isTooLong || draft.text.trim() === ''}
          onPress={() => draft.submit(draft.text)}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" size={22} color="onAccent" />
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  box: {
    padding: 6,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingVertical: 11,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet - 6,
    backgroundColor: colors.accent,
  },
}));
