import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const TABS = [
  { routeName: 'index', label: 'Training', icon: Dumbbell },
  { routeName: 'history', label: 'History', icon: CalendarDays },
  { routeName: 'progress', label: 'Progress', icon: ChartSpline },
  { routeName: 'settings', label: 'Settings', icon: SlidersHorizontal },
];

// iOS maps the tab role to no trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const barStyle = { borderTopColor: colors.divider, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Pressable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
            <Icon icon={icon} size={23} strokeWidth={isSelected ? 2.1 : 1.7} color={color} />
            <Text preset="footnote" color={color} maxFontScale={1.3}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: SPACING.xs },
  indicator: { position: 'absolute', top: -1, width: 28, height: 2 },
});
