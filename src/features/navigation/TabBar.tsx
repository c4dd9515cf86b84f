import { isUnfinishedAnalysis } from '@platemark/core/api/analyses';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Boxes from 'lucide-react-native/icons/boxes';
import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenAnalyses } from '@/hooks/useAnalyses';
import { useIncidents } from '@/hooks/useIncidents';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { usePermissions } from '@/hooks/useWorkspace';
import { navigationStrings } from '@/i18n/navigation';
import type { IconComponent } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layout';
import { createThemedStyles, spacing } from '@/ui/theme';

import { canOpenRoute } from './routeRules';
import { TabBarItem } from './TabBarItem';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { role } = usePermissions();
  const { openAnalyses } = useOpenAnalyses();
  const reviewCount = openAnalyses.filter(({ analysis }) => !isUnfinishedAnalysis(analysis)).length;
  const incidentCount = useIncidents().incidents.filter(({ status }) => status === 'open').length;
  const isFirstPullComplete = useIsFirstPullComplete();
  const { tabs } = navigationStrings;
  // The role decides the number of tabs, so an earlier bar would rearrange under the user's finger.
  if (role === null && !isFirstPullComplete) return null;

  function renderTab(routeName: string, label: string, icon: IconComponent, count = 0): ReactNode {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route || !canOpenRoute(routeName, role)) return null;
    return (
      <TabBarItem
        label={label}
        icon={icon}
        count={count}
        isSelected={route === state.routes[state.index]}
        onPress={() => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(routeName);
        }}
      />
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layoutStyles.column, styles.items]}>
        {renderTab('index', tabs.inventories, Boxes)}
        {renderTab('to-review', tabs.toReview, ListChecks, reviewCount)}
        {canOpenRoute('capture', role) && (
          <TabBarItem
            isAction
            label={tabs.capture}
            icon={Camera}
            onPress={() => router.navigate('/capture')}
          />
        )}
        {renderTab('scan', tabs.scan, ScanLine)}
        {renderTab('incidents', tabs.incidents, TriangleAlert, incidentCount)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  items: { flexDirection: 'row', paddingHorizontal: spacing.xs },
}));
