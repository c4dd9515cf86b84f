import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAssetActionSheet } from '@/components/asset-actions/useAssetActionSheet';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createThemedStyles, DISABLED_OPACITY, radii, sizes, spacing } from '@/ui/theme';

import { listBulkActions } from './bulkActions';
import type { Selection } from './useSelection';

interface BulkActionBarProps {
  inventoryId: string;
  selection: Selection;
}

export function BulkActionBar({ inventoryId, selection }: BulkActionBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { assets, stopSelecting } = selection;
  const { sheet, openSheet } = useAssetActionSheet(inventoryId, assets);
  const actions = listBulkActions({
    inventoryId,
    assets,
    openSheet: (Sheet) => openSheet(Sheet, stopSelecting),
  });
  const isDisabled = assets.length === 0;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View
        role="toolbar"
        style={[layoutStyles.column, styles.actions, isDisabled && styles.disabled]}
      >
        {actions.map(({ icon, label, isDanger, ...pressableProps }) => (
          <Pressable
            key={label}
            role="button"
            disabled={isDisabled}
            {...pressableProps}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Icon icon={icon} color={isDanger ? 'danger' : 'textPrimary'} />
            <Text variant="tabLabel" color={isDanger ? 'danger' : 'textPrimary'}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      {sheet}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', padding: spacing.sm },
  action: {
    flex: 1,
    minHeight: sizes.optionRow,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  disabled: { opacity: DISABLED_OPACITY },
}));
