import { useQueryClient } from '@tanstack/react-query';
import ImpactSection from '../../components/about/ImpactSection';
import { OfflineBanner, Screen, ScreenScrollView } from '../../components/common';
import NextEventSection from '../../components/events/NextEventSection';
import FeatureGrid from '../../components/home/FeatureGrid';
import HomeHeader from '../../components/home/HomeHeader';
import NearestSiteSection from '../../components/home/NearestSiteSection';
import LatestStorySection from '../../components/news/LatestStorySection';
import MyHoursCard from '../../components/timeClock/MyHoursCard';
import { useLocations } from '../../hooks/locations/useLocations';
import { useAcceptedCategories } from '../../hooks/useAcceptedCategories';
import { sizes } from '../../styles/theme';

export default function HomeScreen() {
  const queryClient = useQueryClient();
  const locationsQuery = useLocations();
  // Cached now, so that the receipt form works at a site with no signal.
  useAcceptedCategories();

  return (
    <Screen headerContent={<HomeHeader />}>
      <ScreenScrollView
        maxWidth={sizes.wideContentWidth}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      >
        {locationsQuery.isRefetchError && <OfflineBanner query={locationsQuery} />}
        <NearestSiteSection locationsQuery={locationsQuery} />
        <MyHoursCard />
        <FeatureGrid siteCount={locationsQuery.data?.length} />
        <NextEventSection />
        <LatestStorySection />
        <ImpactSection />
      </ScreenScrollView>
    </Screen>
  );
}
