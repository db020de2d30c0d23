import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useOpenContentLink } from '../../hooks/content/useOpenContentLink';
import { useSavedNewsletter } from '../../hooks/newsletters/useSavedNewsletter';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useBottomInset } from '../../hooks/useContentStyle';
import { useDevice } from '../../hooks/useDevice';
import { spacing } from '../../styles/theme';
import { ScreenScrollView, StateMessage } from '../common';
import FogIllustration from '../illustrations/FogIllustration';
import { Text } from '../ui';
import SaveButton from './SaveButton';
import SaveStatus from './SaveStatus';

/** Shows an issue from its saved copy if it has one, and otherwise from the server. */
export default function NewsletterReader({ issue }) {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const { PdfView } = useDevice().pdf;
  const openLink = useOpenContentLink();
  const { savedUri, savedVersion, removeIssue } = useSavedNewsletter(issue);
  // Chosen once, so that saving an open issue does not send the reader back to its first page.
  const [usesSavedCopy, setUsesSavedCopy] = useState(Boolean(savedUri));
  const [position, setPosition] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const uri = (usesSavedCopy && savedUri) || issue.pdfUrl;
  const isSavedCopy = uri === savedUri;

  async function handleRetry() {
    if (isSavedCopy) await removeIssue();
    setUsesSavedCopy(!isSavedCopy && Boolean(savedUri));
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <ScreenScrollView>
        <StateMessage
          illustration={<FogIllustration size={180} />}
          title="We couldn't open this issue"
          message={
            isSavedCopy
              ? 'The saved copy is missing or damaged. Read it online, then save it again.'
              : 'Check your connection and try again. Issues that you save open without one.'
          }
          action={{
            label: isSavedCopy ? 'Read online' : 'Retry',
            icon: 'refresh',
            onPress: handleRetry,
          }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <PdfView
        // An update replaces the saved file without changing its URI.
        key={isSavedCopy ? savedVersion : 'online'}
        uri={uri}
        loadingIndicator={
          <ActivityIndicator aria-label="Opening the issue" size="large" color={colors.primary} />
        }
        onPageChange={setPosition}
        onLinkPress={openLink}
        onError={() => setHasFailed(true)}
        style={styles.document}
      />
      <View style={[styles.toolbar, { paddingBottom: bottomInset + spacing.sm }]}>
        <View style={styles.status}>
          <Text variant="label">
            {position ? `Page ${position.pageNumber} of ${position.pageCount}` : 'Opening…'}
          </Text>
          <SaveStatus issue={issue} />
        </View>
        <SaveButton issue={issue} />
      </View>
    </>
  );
}

const createStyles = ({ colors }) => ({
  document: { flex: 1, backgroundColor: colors.border },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  status: { flex: 1 },
});
