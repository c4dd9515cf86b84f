import type { Condition } from '@platemark/core/api/records';
import { CONDITION_LABELS, CONDITION_TONES } from '@platemark/core/assets/conditions';
import type { ReactNode } from 'react';

import { StatusBadge } from '../ui/Badges';

export function ConditionBadge({ condition }: { condition: Condition }): ReactNode {
  return <StatusBadge tone={CONDITION_TONES[condition]} label={CONDITION_LABELS[condition]} />;
}
