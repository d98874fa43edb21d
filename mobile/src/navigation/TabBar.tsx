import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePendingRequestCount } from '@/features/community/hooks/usePendingRequestCount';
import { colors, radii, spacing } from '@/theme/tokens';

type Tab = { routeName: string; label: string; icon: IconName; activeIcon: IconName };
type TabItemProps = { tab: Tab; isActive: boolean; badgeCount: number; onPress: () => void };

/** Above this, the five labels touch on a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.1;

export const TABS: readonly Tab[] = [
  { routeName: 'index', label: 'Home', icon: 'home', activeIcon: 'homeFilled' },
  { routeName: 'portfolio', label: 'Portfolio', icon: 'pieChart', activeIcon: 'pieChartFilled' },
  { routeName: 'coach', label: 'Coach', icon: 'coachOutline', activeIcon: 'coach' },
  { routeName: 'research', label: 'Research', icon: 'research', activeIcon: 'research' },
  { routeName: 'community', label: 'Community', icon: 'people', activeIcon: 'peopleFilled' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const pendingRequestCount = usePendingRequestCount();

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // The active screen scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  }

  const paddingBottom = Math.max(insets.bottom - spacing.sm, 0);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {TABS.map((tab, index) => (
        <TabItem
          key={tab.routeName}
          tab={tab}
          isActive={index === state.index}
          badgeCount={tab.routeName === 'community' ? pendingRequestCount : 0}
          onPress={() => selectTab(index)}
        />
      ))}
    </View>
  );
}

function TabItem({ tab, isActive, badgeCount, onPress }: TabItemProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} waiting` : tab.label}
      style={styles.item}
      onPress={onPress}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon
          name={isActive ? tab.activeIcon : tab.icon}
          color={isActive ? 'primary' : 'textSecondary'}
          size={23}
        />
      </View>
      <Text
        variant="label"
        weight="semibold"
        color={isActive ? 'text' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {tab.label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="background" maxFontSizeMultiplier={1} style={styles.label}>
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  // Sized from their content, so that the longest label keeps a margin on a narrow screen.
  item: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: colors.primaryContainer },
  label: { textTransform: 'none', letterSpacing: -0.1 },
  badge: {
    position: 'absolute',
    top: 5,
    left: '56%',
    minWidth: 17,
    alignItems: 'center',
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
