import type { IncidentPriority } from '@platemark/core/api/records';
import { PRIORITY_LABELS, PRIORITY_TONES } from '@platemark/core/incidents/priorities';
import { INCIDENT_STATUS_LABELS, INCIDENT_STATUS_TONES } from '@platemark/core/incidents/statuses';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { LocalIncident } from '@/store/localRecords';
import type { IconComponent } from '@/ui/Icon';
import { StatusBadge } from '@/ui/StatusBadge';

import { RecordSyncBadge } from './SyncBadge';

const PRIORITY_ICONS: Record<IncidentPriority, IconComponent> = {
  low: ArrowDown,
  medium: TriangleAlert,
  high: ArrowUp,
  critical: CircleAlert,
};

interface IncidentBadgesProps {
  incident: LocalIncident;
  showsStatus?: boolean;
}

export function IncidentBadges({ incident, showsStatus = true }: IncidentBadgesProps): ReactNode {
  const { id, priority, status } = incident;
  return (
    <>
      <StatusBadge
        icon={PRIORITY_ICONS[priority]}
        label={PRIORITY_LABELS[priority]}
        tone={status === 'resolved' ? 'neutral' : PRIORITY_TONES[priority]}
      />
      {showsStatus && (
        <StatusBadge label={INCIDENT_STATUS_LABELS[status]} tone={INCIDENT_STATUS_TONES[status]} />
      )}
      <RecordSyncBadge recordId={id} />
    </>
  );
}
