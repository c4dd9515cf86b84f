import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListItem, type ListItemProps } from './ListItem';

interface OptionRowProps extends ListItemProps {
  isSelected: boolean;
  onPress(): void;
}

/** One choice of a single-choice group. */
export function OptionRow(props: OptionRowProps): ReactNode {
  return (
    <ListItem
      role="radio"
      aria-checked={props.isSelected}
      trailing={<Icon icon={props.isSelected ? CircleCheck : Circle} />}
      {...props}
    />
  );
}
