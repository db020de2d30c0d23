import { Button, Card, Text } from '../ui';

export default function NoMatchesCard({ browser, style }) {
  const isSearching = browser.searchText !== '';
  return (
    <Card style={style}>
      <Text variant="heading">
        {isSearching ? 'No sites match' : 'No sites are open right now'}
      </Text>
      <Text color="secondaryText">
        {isSearching
          ? 'Try another name, town or ZIP code.'
          : 'Each site shows when it opens next.'}
      </Text>
      <Button isCompact variant="secondary" label="Show all sites" onPress={browser.clearFilters} />
    </Card>
  );
}
