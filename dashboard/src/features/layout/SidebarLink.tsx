import { formatNumber } from '@platemark/core/format/counts';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import text from '../../ui/text.module.css';
import styles from './Sidebar.module.css';

export interface SidebarLinkProps {
  to: string;
  icon: LucideIcon;
  label: string;
  count?: number;
  isCurrent: boolean;
}

export function SidebarLink({
  to,
  icon: Icon,
  label,
  count = 0,
  isCurrent,
}: SidebarLinkProps): ReactNode {
  return (
    <Link to={to} title={label} aria-current={isCurrent && 'page'} className={styles.link}>
      <Icon size={18} />
      <span className={text.truncated}>{label}</span>{' '}
      {count > 0 && <span className={styles.count}>{formatNumber(count)}</span>}
    </Link>
  );
}
