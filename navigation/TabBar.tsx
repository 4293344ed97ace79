import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import type { TabParamList } from './types';

const TABS: readonly { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View accessibilityRole="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        return (
          <Touchable
            key={name}
            accessibilityRole={TAB_ROLE}
            accessibilityLabel={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} color={isSelected ? 'primary' : 'iconIdle'} />
            <AppText
              variant="small"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primaryDark' : 'textSecondary'}
              isCompact
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
