import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo, useContext } from 'react';
import { View } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/services/playHaptic';

import type { TabRoutes } from './routes';
import { TABS } from './tabs';

type TabContentProps = (typeof TABS)[keyof TabRoutes] & { isActive: boolean };

// The bar renders on every navigation inside a tab.
const TabContent = memo(function TabContent({
  label,
  icon,
  activeIcon,
  isActive,
}: TabContentProps) {
  const color = isActive ? 'link' : 'muted';
  return (
    <>
      <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
      <Text variant="footnote" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const activeRoute = state.routes[state.index];

  const selectTab = (route: typeof activeRoute) => {
    playHaptic();
    // A focused stack listens for tabPress and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== activeRoute) navigation.navigate(route.name);
  };

  return (
    <View
      className="bg-canvas"
      style={{ paddingBottom: insets.bottom }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {activeRoute.name !== 'LabsTab' && <AdBanner />}
      <View role="tablist" className="flex-row border-t border-divider">
        {state.routes.map((route) => {
          const tab = TABS[route.name as keyof TabRoutes];
          const isActive = route === activeRoute;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={tab.label}
              aria-selected={isActive}
              onPress={() => selectTab(route)}
              className="flex-1 items-center pb-1.5 pt-2"
            >
              <TabContent {...tab} isActive={isActive} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
