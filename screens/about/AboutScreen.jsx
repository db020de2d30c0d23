import { StyleSheet, View } from 'react-native';
import ContactSection from '../../components/about/ContactSection';
import ImpactSection from '../../components/about/ImpactSection';
import { QueryContent, Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import CoverSkeleton from '../../components/content/CoverSkeleton';
import MarkdownText from '../../components/content/MarkdownText';
import DonateIllustration from '../../components/illustrations/DonateIllustration';
import { Card, SectionTitle, Text } from '../../components/ui';
import { useOrganization } from '../../hooks/useOrganization';
import { sizes, spacing } from '../../styles/theme';

function formatLegalDetails({ legalName, ein, address }) {
  return [legalName, address, ein && `EIN ${ein}`].filter(Boolean).join('\n');
}

function OrganizationStory({ organization }) {
  return (
    <>
      <View style={styles.introduction}>
        <DonateIllustration size={160} />
        <Text role="heading" variant="title" align="center">
          A second life for Maine&apos;s electronics
        </Text>
      </View>
      {Boolean(organization.story) && (
        <>
          <SectionTitle>Our story</SectionTitle>
          <Card>
            <MarkdownText>{organization.story}</MarkdownText>
          </Card>
        </>
      )}
    </>
  );
}

function OrganizationFacts({ organization }) {
  return (
    <>
      <ImpactSection />
      <ContactSection organization={organization} />
      <Text selectable variant="caption" color="secondaryText" align="center">
        {formatLegalDetails(organization)}
      </Text>
    </>
  );
}

export default function AboutScreen() {
  const query = useOrganization();
  return (
    <Screen title="About us" subtitle="Our story and impact">
      <QueryContent
        query={query}
        maxWidth={sizes.wideContentWidth}
        skeleton={<CoverSkeleton rowCount={3} />}
      >
        {(organization) => (
          <ScreenScrollView maxWidth={sizes.wideContentWidth} onRefresh={query.refetch}>
            <TwoColumns
              widthRatio={1.2}
              primary={<OrganizationStory organization={organization} />}
              secondary={<OrganizationFacts organization={organization} />}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxxl,
  },
});
