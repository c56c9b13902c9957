import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabDefinition, TabName } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';

function useNoBadge(): number {
  return 0;
}

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
  onPress(): void;
}

function TabButton({
  tab: { name, icon, useBadgeCount = useNoBadge, badgeKind = 'waiting' },
  isActive,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const badgeCount = useBadgeCount();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'brand' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        badgeCount > 0 ? t(`common.badges.${badgeKind}`, { label, count: badgeCount }) : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon name={icon} size={24} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant="small"
        bold={isActive}
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }) {
  function openTab(name: TabName) {
    // The active tab's list scrolls to its top on this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={index === state.index}
          onPress={() => openTab(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, minHeight: sizes.bar, alignItems: 'center', gap: 2, paddingTop: spacing.sm + 2 },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 14,
    overflow: 'visible',
  },
  activePill: { backgroundColor: colors.brandTintStrong },
  badge: { position: 'absolute', top: -4, right: 0 },
  label: { fontSize: 10, lineHeight: 12 },
});
