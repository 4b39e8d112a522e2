import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

export const useFieldBoxStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
