import { configureMarkdown } from '@respruce/rules';
import Markdown, { MarkdownIt } from '@ronradtke/react-native-markdown-display';
import { Text, View } from 'react-native';
import { useOpenContentLink } from '../../hooks/content/useOpenContentLink';
import { useStyles } from '../../hooks/useAppTheme';
import { fontFamilies, radii, spacing, typography } from '../../styles/theme';

const PARSER = configureMarkdown(new MarkdownIt());

function MarkdownLink({ url, children }) {
  const openLink = useOpenContentLink();
  return (
    <Text role="link" onPress={() => openLink(url)}>
      {children}
    </Text>
  );
}

// The library's own link is a Pressable, which cannot wrap across lines.
function renderLink(node, children) {
  return (
    <MarkdownLink key={node.key} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  );
}

function renderHeading(node, children, _parents, styles) {
  return (
    <View key={node.key} accessible role="heading" style={styles.heading}>
      {children}
    </View>
  );
}

const RULES = {
  link: renderLink,
  blocklink: renderLink,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
};

export default function MarkdownText({ children }) {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={useStyles(createStyles)}>
      {children}
    </Markdown>
  );
}

// Apart from `heading`, the keys are the library's node types.
const createStyles = ({ colors, tints }) => ({
  body: { ...typography.body, fontSize: 16, lineHeight: 26, color: colors.text, gap: spacing.md },
  paragraph: { marginTop: 0, marginBottom: 0 },
  heading: { marginTop: spacing.sm },
  heading1: typography.title,
  heading2: typography.heading,
  heading3: typography.label,
  heading4: typography.label,
  heading5: typography.label,
  heading6: typography.label,
  // Each weight is its own font family; Android falls back to the system font if both are set.
  strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  link: { color: colors.primary },
  blockquote: {
    gap: spacing.sm,
    marginLeft: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 0,
    borderRadius: radii.input,
    backgroundColor: tints.green.fill,
    color: tints.green.text,
  },
  bullet_list: { gap: spacing.xs },
  ordered_list: { gap: spacing.xs },
  bullet_list_icon: { marginLeft: spacing.xs, fontFamily: fontFamilies.extraBold },
  ordered_list_icon: { marginLeft: spacing.xs, fontFamily: fontFamilies.bold },
  hr: { marginVertical: spacing.sm, backgroundColor: colors.border },
});
