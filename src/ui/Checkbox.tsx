import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListItem, type ListItemProps } from './ListItem';
import { createThemedStyles, sizes } from './theme';

interface CheckboxRowProps extends ListItemProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The indicator alone. The row that contains it has the role and handles the press. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={18} color="onPrimary" />}
    </View>
  );
}

export function CheckboxRow({ isChecked, onChange, ...itemProps }: CheckboxRowProps): ReactNode {
  return (
    <ListItem
      role="checkbox"
      aria-checked={isChecked}
      trailing={<Checkbox isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...itemProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
