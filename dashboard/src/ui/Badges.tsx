import type { Tone } from '@platemark/core/format/tone';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import styles from './Badges.module.css';
import { joinClassNames } from './classNames';
import tones from './tones.module.css';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function StatusBadge({ label, tone = 'neutral', icon: Icon }: StatusBadgeProps): ReactNode {
  return (
    <span className={joinClassNames(styles.status, tones[tone])}>
      {Icon && <Icon size={14} />}
      {label}
    </span>
  );
}

export function TagBadge({ tag }: { tag: string }): ReactNode {
  return (
    <span className={styles.tag} title={tag}>
      {tag}
    </span>
  );
}
