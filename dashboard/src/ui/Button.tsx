import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

import styles from './Button.module.css';
import { joinClassNames } from './classNames';

interface Appearance {
  variant?: 'filled' | 'outlined' | 'text' | 'danger';
  icon?: LucideIcon;
}

interface Collapsible {
  /** Shows only the icon on a phone. */
  isCollapsible?: boolean;
}

interface ButtonProps extends Appearance, Collapsible, ComponentProps<'button'> {
  /** Ignores clicks but keeps the focus, which `disabled` would drop. */
  isLoading?: boolean;
}

export function Spinner({ size = 18 }: { size?: number }): ReactNode {
  return <LoaderCircle size={size} className={styles.spinner} />;
}

export function Button({
  variant = 'outlined',
  icon: Icon,
  isLoading = false,
  isCollapsible,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      {...props}
      aria-busy={isLoading}
      className={joinClassNames(styles[variant], isCollapsible && styles.collapsible, className)}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
    >
      {isLoading ? <Spinner /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

/** Navigates within the dashboard. */
export function ButtonLink({
  variant = 'outlined',
  icon: Icon,
  isCollapsible,
  children,
  ...props
}: Appearance & Collapsible & LinkProps): ReactNode {
  return (
    <Link
      {...props}
      className={joinClassNames(styles[variant], isCollapsible && styles.collapsible)}
    >
      {Icon && <Icon size={18} />}
      {children}
    </Link>
  );
}

/** Downloads a file from the server, which names it. */
export function DownloadLink({
  variant = 'outlined',
  icon: Icon,
  children,
  ...props
}: Appearance & ComponentProps<'a'>): ReactNode {
  return (
    <a download {...props} className={styles[variant]}>
      {Icon && <Icon size={18} />}
      {children}
    </a>
  );
}

export function IconButton({
  label,
  className,
  ...props
}: ButtonProps & { icon: LucideIcon; label: string }): ReactNode {
  return (
    <Button
      variant="text"
      {...props}
      aria-label={label}
      title={label}
      className={joinClassNames(styles.square, className)}
    />
  );
}
