import { EmptyState, QueryContent, Screen, ScreenList, SplitView } from '../../components/common';
import NewsIllustration from '../../components/illustrations/NewsIllustration';
import NewsletterCard from '../../components/newsletters/NewsletterCard';
import NewsletterReader from '../../components/newsletters/NewsletterReader';
import NewsletterTabs from '../../components/newsletters/NewsletterTabs';
import { useListSelection } from '../../hooks/content/useListSelection';
import { useNewsletters } from '../../hooks/newsletters/useNewsletters';
import { useNewsletterTabs } from '../../hooks/newsletters/useNewsletterTabs';

export default function NewslettersScreen({ navigation }) {
  const query = useNewsletters();
  const { tabs, selectedTab, selectTab } = useNewsletterTabs(query.data);
  const issues = selectedTab?.issues ?? [];
  const { selectedItem: openIssue, openItem } = useListSelection(issues, 'NewsletterReader');

  const list = (
    <ScreenList
      query={query}
      data={issues}
      renderItem={({ item: issue }) => (
        <NewsletterCard
          issue={issue}
          isSelected={issue === openIssue}
          onOpen={() => openItem(issue)}
        />
      )}
      ListHeaderComponent={
        selectedTab && <NewsletterTabs tabs={tabs} selectedTab={selectedTab} onSelect={selectTab} />
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<NewsIllustration size={180} />}
          message="Our first issue will appear here, ready to save and read anywhere."
          action={{ label: 'Read the news', onPress: () => navigation.navigate('News') }}
        />
      }
    />
  );

  return (
    <Screen title="Newsletters" subtitle="Save an issue to read it offline">
      <QueryContent query={query} maxWidth="100%">
        {() => (
          <SplitView
            list={list}
            detail={openIssue && <NewsletterReader key={openIssue.id} issue={openIssue} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
