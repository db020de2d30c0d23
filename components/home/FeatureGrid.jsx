import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Card, Grid, IconTile, Text } from '../ui';

const THREE_COLUMN_MIN_WIDTH = 880;

function buildFeatures(siteCount) {
  const siteCaption = siteCount ? formatCount(siteCount, 'free site') : 'Free at every site';
  return [
    {
      routeName: 'DropOff',
      title: 'Drop-off',
      caption: siteCaption,
      icon: 'map-marker-radius-outline',
      tint: 'green',
    },
    {
      routeName: 'AcceptedItems',
      title: 'Accepted items',
      caption: 'Working or not',
      icon: 'devices',
      tint: 'blue',
    },
    {
      routeName: 'PickupRequest',
      title: 'Pickup',
      caption: 'For large donations',
      icon: 'truck-outline',
      tint: 'copper',
    },
    {
      routeName: 'FunFinds',
      title: 'Fun Finds',
      caption: 'Warehouse treasures',
      icon: 'play-circle-outline',
      tint: 'violet',
    },
    {
      routeName: 'News',
      title: 'News',
      caption: 'Stories and updates',
      icon: 'newspaper-variant-outline',
      tint: 'blue',
    },
    { routeName: 'Ask', title: 'Ask', caption: 'Quick answers', icon: 'creation', tint: 'copper' },
  ];
}

export default function FeatureGrid({ siteCount }) {
  const navigation = useNavigation();
  const { isNarrow, screenWidth, fontScale } = useLayout();
  const textWidth = screenWidth / fontScale;
  const narrowColumnCount = isNarrow ? 1 : 2;

  return (
    <Grid columnCount={textWidth >= THREE_COLUMN_MIN_WIDTH ? 3 : narrowColumnCount}>
      {buildFeatures(siteCount).map(({ routeName, title, caption, icon, tint }) => (
        <Card key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.card}>
          <IconTile icon={icon} tint={tint} />
          <View>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          </View>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10, padding: 14 },
});
