import type { Condition } from '@platemark/core/api/records';
import { CONDITION_LABELS, CONDITION_TONES } from '@platemark/core/assets/conditions';
import type { ReactNode } from 'react';

import { StatusBadge } from '@/ui/StatusBadge';

export function ConditionBadge({ condition }: { condition: Condition }): ReactNode {
  return <StatusBadge label={CONDITION_LABELS[condition]} tone={CONDITION_TONES[condition]} />;
}
