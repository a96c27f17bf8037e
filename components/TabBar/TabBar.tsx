import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { FLOATING_BAR_HEIGHT } from '@/components/ui/layout';
import { getFloatingShadow, useColors } from '@/components/ui/theme';
import { useCapture } from '@/hooks/useCapture';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsSelecting } from '@/redux/selectors/selection';

import { FloatingBar } from './FloatingBar';
import { FloatingBarItem } from './FloatingBarItem';
import { SelectionBar } from './SelectionBar';

// iOS has no trait for a tab. VoiceOver derives it from the container's "tabbar" trait, which Android rejects.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.receipts', icon: 'receipt-text-outline', selectedIcon: 'receipt-text' },
  { routeName: 'reports', labelKey: 'tabs.reports', icon: 'chart-box-outline', selectedIcon: 'chart-box' },
  { routeName: 'upcoming', labelKey: 'tabs.upcoming', icon: 'bell-outline', selectedIcon: 'bell' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { openCaptureSheet } = useCapture();
  const isSelecting = useAppSelector(selectIsSelecting);

  function openTab(routeName: string): void {
    // The list listens for this event to scroll to its top.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  if (isSelecting) return <SelectionBar />;

  const addButton = (
    <IconButton
      icon="plus"
      iconSize={30}
      label={t('tabs.add')}
      color="onPrimary"
      background="primary"
      onPress={() => openCaptureSheet('allSources')}
      style={[styles.addButton, { boxShadow: getFloatingShadow(colors) }]}
    />
  );
  return (
    <FloatingBar role={TAB_BAR_ROLE} accessory={addButton}>
      {TABS.map(({ routeName, labelKey, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <FloatingBarItem
            key={routeName}
            role="tab"
            icon={isSelected ? selectedIcon : icon}
            label={t(labelKey)}
            color={isSelected ? 'primary' : 'textSecondary'}
            isSelected={isSelected}
            onPress={() => openTab(routeName)}
          />
        );
      })}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  addButton: { width: FLOATING_BAR_HEIGHT, height: FLOATING_BAR_HEIGHT },
});
