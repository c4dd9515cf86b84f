import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoleGuard } from './RouteGuard';
import { TabBar } from './TabBar';

export function TabLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home indicator.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <SafeAreaInsetsContext value={screenInsets}>
          <RoleGuard route={route}>{children}</RoleGuard>
        </SafeAreaInsetsContext>
      )}
    />
  );
}
