import { memo, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { SPACING } from '../../../theme/layout';
import { FONTS, TEXT_VARIANTS } from '../../../theme/typography';
import { createStylesHook } from '../../../theme/useTheme';

/** A reply is untrusted text: it loads no image and opens no link. */
const RULES: RenderRules = {
  image: () => null,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <Text key={node.key}>{children}</Text>,
};

export const ReplyText = memo(function ReplyText({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown rules={RULES} style={useStyles()}>
      {markdown}
    </Markdown>
  );
});

const useStyles = createStylesHook(({ colors }) => {
  const heading: TextStyle = { ...TEXT_VARIANTS.button, marginTop: SPACING.sm };
  const code: TextStyle = {
    padding: SPACING.sm,
    borderColor: colors.track,
    backgroundColor: colors.input,
  };
  const listIcon: TextStyle = { marginLeft: SPACING.xs, color: colors.accent };
  return {
    body: { ...TEXT_VARIANTS.body, lineHeight: 22, color: colors.text },
    paragraph: { marginTop: 5, marginBottom: 5 },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    // A custom font gets its weight from its family; Android drops the family if a weight is set.
    strong: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    link: { textDecorationLine: 'none' },
    list_item: { marginVertical: 2 },
    bullet_list_icon: listIcon,
    ordered_list_icon: listIcon,
    blockquote: { marginLeft: 0, borderColor: colors.accent, backgroundColor: colors.input },
    code_inline: { ...code, padding: 0, borderWidth: 0 },
    code_block: code,
    fence: code,
    hr: { marginVertical: SPACING.sm, backgroundColor: colors.track },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  };
});
