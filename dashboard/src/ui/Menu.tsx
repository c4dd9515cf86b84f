import { Check, type LucideIcon } from 'lucide-react';
import { DropdownMenu } from 'radix-ui';
import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react';

import styles from './Menu.module.css';

const FocusTriggerContext = createContext<(() => void) | undefined>(undefined);

interface MenuProps {
  /** A button. */
  trigger: ReactElement;
  align?: 'start' | 'end';
  children: ReactNode;
}

export function Menu({ trigger, align = 'end', children }: MenuProps): ReactNode {
  const triggerRef = useRef<HTMLButtonElement>(null);
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger ref={triggerRef} asChild>
        {trigger}
      </DropdownMenu.Trigger>
      <DropdownMenu.Content
        align={align}
        sideOffset={6}
        collisionPadding={16}
        tabIndex={0}
        className={styles.menu}
      >
        <FocusTriggerContext value={() => triggerRef.current?.focus()}>
          {children}
        </FocusTriggerContext>
      </DropdownMenu.Content>
    </DropdownMenu.Root>
  );
}

interface MenuItemProps {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onSelect(): void;
}

export function MenuItem({ label, icon: Icon, isDestructive, onSelect }: MenuItemProps): ReactNode {
  const focusTrigger = use(FocusTriggerContext);

  function handleSelect(): void {
    // A dialog returns the focus to the element that had it, and this item is about to unmount.
    focusTrigger?.();
    onSelect();
  }

  return (
    <DropdownMenu.Item
      className={isDestructive ? styles.destructiveItem : styles.item}
      onSelect={handleSelect}
    >
      {Icon && <Icon size={18} />}
      {label}
    </DropdownMenu.Item>
  );
}

interface MenuCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** Leaves the menu open, so that several can be changed. */
export function MenuCheckbox({ label, isChecked, onChange }: MenuCheckboxProps): ReactNode {
  return (
    <DropdownMenu.CheckboxItem
      className={styles.item}
      checked={isChecked}
      onCheckedChange={onChange}
      onSelect={(event) => event.preventDefault()}
    >
      <span className={styles.checkbox}>{isChecked && <Check size={14} />}</span>
      {label}
    </DropdownMenu.CheckboxItem>
  );
}

export function MenuHeading({ label }: { label: string }): ReactNode {
  return <DropdownMenu.Label className={styles.heading}>{label}</DropdownMenu.Label>;
}

export function MenuSeparator(): ReactNode {
  return <DropdownMenu.Separator className={styles.separator} />;
}
