import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/layout';
import { StaggerIndexContext } from '../Card';
import { InputScrollView } from './InputScrollView';

/** A scrolling column of cards, which enter one after another. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <InputScrollView
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    >
      {Children.map(children, (child, index) => (
        <StaggerIndexContext value={index}>{child}</StaggerIndexContext>
      ))}
    </InputScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
