import { StyleSheet, View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { spacing } from '../../styles/theme';
import { StatTile } from '../common';
import { SectionTitle } from '../ui';

const TILE_TINTS = ['green', 'copper', 'blue', 'violet'];

export default function ImpactSection() {
  const impact = useOrganization().data?.impact ?? [];

  if (impact.length === 0) return null;
  return (
    <>
      <SectionTitle>Our impact</SectionTitle>
      <View style={styles.tiles}>
        {impact.map((stat, index) => (
          <StatTile key={index} {...stat} tint={TILE_TINTS[index % TILE_TINTS.length]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
