import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, sizes } from '@/theme';

const TABS = [
  { name: 'Dashboard', icon: 'speedometer' },
  { name: 'Inventory', icon: 'cube' },
  { name: 'Squad', icon: 'people' },
  { name: 'Guides', icon: 'book' },
] as const;

// iOS has no trait for `tablist` or `tab`, and Android throws on `tabbar`.
const TAB_LIST_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedName = state.routeNames[state.index];
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={1.15}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 56 },
});
