import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { useTabBarOffset } from '../../hooks/useContentStyle';
import { radii, sizes, spacing } from '../../styles/theme';
import { Icon, SpringPressable, TAB_LIST_PROPS, Text } from '../ui';
import { DESTINATIONS } from './destinations';

const PHONE_DESTINATIONS = DESTINATIONS.filter((destination) => !destination.isTabletOnly);
const RAISED_BUTTON_SIZE = 56;
const RAISED_BUTTON_OVERHANG = 18;

export default function FloatingTabBar({ state, navigation }) {
  const styles = useStyles(createStyles);
  const bottom = useTabBarOffset();
  const activeRouteName = state.routes[state.index].name;

  return (
    <View {...TAB_LIST_PROPS} style={[styles.container, { bottom }]}>
      {activeRouteName !== 'DropOff' && <View style={[styles.fade, { bottom: -bottom }]} />}
      <View style={styles.bar} />
      {PHONE_DESTINATIONS.map(({ routeName, label, icon, activeIcon, opensOverTabs }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'secondaryText';
        return (
          <SpringPressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {opensOverTabs ? (
              <View style={styles.raisedButton}>
                <Icon name={activeIcon} size={26} color="onAccent" />
              </View>
            ) : (
              <Icon name={isActive ? activeIcon : icon} color={color} />
            )}
            <Text
              variant={isActive ? 'captionBold' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, shadows }) => ({
  // The container includes the raised button, since Android ignores touches outside a parent.
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBarHeight + RAISED_BUTTON_OVERHANG,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls under the bar. Drop-off omits it, since its map fills the window.
  fade: {
    position: 'absolute',
    top: '50%',
    left: -spacing.md,
    right: -spacing.md,
    backgroundColor: colors.background,
    boxShadow: `0 0 24px 24px ${colors.background}`,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.tabBarHeight,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
  },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    marginBottom: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 11.5, lineHeight: 18 },
});
