import { getFolderPath } from '@platemark/core/tree/paths';
import { router, useNavigation } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getPositionHref } from '@/components/tree/nodeRoutes';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/theme';

import type { Scope } from './scope';

/** Each link's touch target extends this far over the line below it. */
const TOUCH_OVERLAP = 20;

interface ScopeParams {
  id?: string;
  folderId?: string;
  locationId?: string;
}

/** Links to the inventory and to each folder above `nodeId`. */
export function Breadcrumb({ scope, nodeId }: { scope: Scope; nodeId: string }): ReactNode {
  const { inventory, tree } = scope;
  const navigation = useNavigation();
  const folders = getFolderPath(tree, tree.parentIds.get(nodeId) ?? null);
  const links = [{ id: null, name: inventory.name }, ...folders];

  /** Returns to the folder's screen if it is in the stack, so that Back keeps leading upwards. */
  function openFolder(folderId: string | null): void {
    const routes = [...(navigation.getState()?.routes ?? [])].reverse();
    const dismissCount = routes.findIndex((route) => {
      const params: ScopeParams = route.params ?? {};
      return (
        params.id === inventory.id && (params.locationId ?? params.folderId ?? null) === folderId
      );
    });
    if (dismissCount > 0) {
      router.dismiss(dismissCount);
    } else {
      router.replace(getPositionHref(inventory.id, { folderId, locationId: null }));
    }
  }

  return (
    <View style={styles.breadcrumb}>
      {links.map(({ id, name }) => (
        <Pressable
          key={id}
          role="link"
          onPress={() => openFolder(id)}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon icon={ChevronRight} size={14} color="textSecondary" />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingBottom: TOUCH_OVERLAP,
    marginBottom: -TOUCH_OVERLAP,
  },
  link: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingBottom: TOUCH_OVERLAP,
    marginBottom: -TOUCH_OVERLAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
