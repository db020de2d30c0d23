import { useQueryClient } from '@tanstack/react-query';
import ImpactSection from '../../components/about/ImpactSection';
import { OfflineBanner, TwoColumns } from '../../components/common';
import DataSecurityLink from '../../components/donate/DataSecurityLink';
import NextEventSection from '../../components/events/NextEventSection';
import FeatureGrid from '../../components/home/FeatureGrid';
import HomeLayout from '../../components/home/HomeLayout';
import NearestSiteSection from '../../components/home/NearestSiteSection';
import LatestStorySection from '../../components/news/LatestStorySection';
import MyHoursCard from '../../components/timeClock/MyHoursCard';
import { SectionTitle } from '../../components/ui';
import { useNextEvent } from '../../hooks/events/useEvents';
import { useLocations } from '../../hooks/locations/useLocations';
import { useNewsPosts } from '../../hooks/news/useNews';
import { useAcceptedCategories } from '../../hooks/useAcceptedCategories';
import { useLayout } from '../../hooks/useLayout';

export default function HomeScreen() {
  const queryClient = useQueryClient();
  const { isWide } = useLayout();
  const locationsQuery = useLocations();
  const nextEvent = useNextEvent();
  const latestPost = useNewsPosts().data?.[0];
  // Cached now, so that the receipt form works at a site with no signal.
  useAcceptedCategories();

  const actions = (
    <>
      {isWide && <SectionTitle>Start here</SectionTitle>}
      <NearestSiteSection locationsQuery={locationsQuery} />
      <MyHoursCard />
      <FeatureGrid siteCount={locationsQuery.data?.length} />
      {isWide && <DataSecurityLink />}
    </>
  );
  const updates = (nextEvent || latestPost) && (
    <>
      {nextEvent && <NextEventSection event={nextEvent} />}
      {latestPost && <LatestStorySection post={latestPost} />}
    </>
  );

  return (
    <HomeLayout onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      {locationsQuery.isRefetchError && <OfflineBanner query={locationsQuery} />}
      <TwoColumns primary={actions} secondary={updates} widthRatio={1.5} />
      <ImpactSection />
    </HomeLayout>
  );
}
