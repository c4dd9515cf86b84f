import type { ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import type { IconComponent } from './Icon';
import { ListItem } from './ListItem';
import { RowGroup } from './RowGroup';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDanger?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface MenuSheetProps extends SheetProps {
  /** A falsy entry is skipped, so that an item can depend on a permission. */
  items: (MenuItem | false | null | undefined)[];
  /** Shown above the items. */
  children?: ReactNode;
}

/** Calls `onClose` before the item's `onPress`, which may therefore open another sheet. */
export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <RowGroup>
        {items
          .filter((item) => !!item)
          .map(({ label, description, onPress, ...itemProps }, index) => (
            <ListItem
              key={index}
              title={label}
              subtitle={description}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
              {...itemProps}
            />
          ))}
      </RowGroup>
    </BottomSheet>
  );
}
