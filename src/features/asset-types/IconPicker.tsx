import type { AssetTypeIcon } from '@platemark/core/api/records';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ASSET_TYPE_ICONS } from '@/components/assetTypeIcons';
import { assetTypeStrings as strings } from '@/i18n/assetTypes';
import { FormField } from '@/ui/FormField';
import { Icon } from '@/ui/Icon';
import { createThemedStyles, radii, sizes, spacing, useIsNarrow } from '@/ui/theme';

const ICON_NAMES = Object.keys(ASSET_TYPE_ICONS) as AssetTypeIcon[];

interface IconPickerProps {
  value: AssetTypeIcon;
  onChange(icon: AssetTypeIcon): void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <FormField label={strings.icon}>
      <View role="radiogroup" aria-label={strings.icon} style={styles.grid}>
        {ICON_NAMES.map((name) => (
          <View key={name} style={[styles.cell, isNarrow && styles.wideCell]}>
            <Pressable
              role="radio"
              aria-label={strings.iconLabels[name]}
              aria-checked={name === value}
              onPress={() => onChange(name)}
              style={({ pressed }) => [
                styles.option,
                pressed && styles.pressed,
                name === value && styles.selected,
              ]}
            >
              <Icon
                icon={ASSET_TYPE_ICONS[name]}
                color={name === value ? 'onPrimary' : 'textPrimary'}
              />
            </Pressable>
          </View>
        ))}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '16.66%', padding: spacing.xs },
  wideCell: { width: '25%' },
  option: {
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
