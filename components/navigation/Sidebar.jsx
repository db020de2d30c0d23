import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { radii, spacing } from '../../styles/theme';
import { Logo } from '../common';
import { Icon, SpringPressable, TAB_LIST_PROPS, Text } from '../ui';
import { DESTINATIONS } from './destinations';

export default function Sidebar({ activeRouteName, onSelect }) {
  const { tints } = useAppTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isSidebarCompact, sidebarWidth } = useLayout();

  return (
    <View style={[styles.sidebar, { width: sidebarWidth, paddingTop: insets.top }]}>
      <View style={[styles.brand, isSidebarCompact && styles.compactBrand]}>
        <Logo size={34} />
        {!isSidebarCompact && (
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            Respruce
          </Text>
        )}
      </View>
      <ScrollView
        {...TAB_LIST_PROPS}
        contentContainerStyle={isSidebarCompact ? styles.compactList : styles.list}
      >
        {DESTINATIONS.map((destination) => {
          const { routeName, label, icon, activeIcon } = destination;
          const isActive = routeName === activeRouteName;
          const color = isActive ? tints.green.text : 'text';
          return (
            <SpringPressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => onSelect(destination)}
              style={[
                styles.item,
                isSidebarCompact && styles.compactItem,
                isActive && styles.activeItem,
              ]}
            >
              <Icon name={isActive ? activeIcon : icon} color={color} />
              <Text
                variant={isSidebarCompact ? 'captionBold' : 'label'}
                color={color}
                maxFontSizeMultiplier={isSidebarCompact ? 1.1 : 1.6}
              >
                {label}
              </Text>
            </SpringPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, tints }) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  compactBrand: { justifyContent: 'center' },
  list: { gap: spacing.xs, paddingHorizontal: spacing.md },
  compactList: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  compactItem: { flexDirection: 'column', gap: spacing.xs, paddingHorizontal: 0 },
  activeItem: { backgroundColor: tints.green.fill },
});
