import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useOrganization } from '../../hooks/useOrganization';
import { radii, spacing } from '../../styles/theme';
import { SectionTitle, Text } from '../ui';

const TILE_TINTS = ['green', 'copper', 'blue', 'violet'];

export default function ImpactSection() {
  const { tints } = useAppTheme();
  const impact = useOrganization().data?.impact ?? [];

  if (impact.length === 0) return null;
  return (
    <>
      <SectionTitle>Our impact</SectionTitle>
      <View style={styles.tiles}>
        {impact.map(({ label, value }, index) => {
          const { fill, text } = tints[TILE_TINTS[index % TILE_TINTS.length]];
          return (
            <View key={index} accessible style={[styles.tile, { backgroundColor: fill }]}>
              <Text variant="title" color={text} maxFontSizeMultiplier={1.4}>
                {value.toLocaleString('en-US')}
              </Text>
              <Text variant="caption" color={text}>
                {label}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: 136, gap: 2, padding: spacing.lg, borderRadius: radii.card },
});
