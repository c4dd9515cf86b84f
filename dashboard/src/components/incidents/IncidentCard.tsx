import type { Incident } from '@platemark/core/api/records';
import { formatDateTime } from '@platemark/core/format/dates';
import { findContactLink } from '@platemark/core/incidents/contactLink';
import { PRIORITY_LABELS, PRIORITY_TONES } from '@platemark/core/incidents/priorities';
import { formatIncidentReference } from '@platemark/core/incidents/reference';
import { describeIncidentOrigin } from '@platemark/core/incidents/sources';
import { INCIDENT_STATUS_LABELS, INCIDENT_STATUS_TONES } from '@platemark/core/incidents/statuses';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { incidentStrings as strings } from '../../i18n/incidents';
import { StatusBadge } from '../../ui/Badges';
import layout from '../../ui/layout.module.css';
import text from '../../ui/text.module.css';
import { PhotoButton } from '../photos/PhotoButton';
import { IncidentActions } from './IncidentActions';
import styles from './IncidentCard.module.css';

interface IncidentCardProps {
  incident: Incident;
  assetLink?: ReactNode;
}

export function IncidentCard({ incident, assetLink }: IncidentCardProps): ReactNode {
  const { canEdit } = useWorkspace();
  const { priority, status, photoKey, reporterContact, note, createdAt } = incident;
  const reference = formatIncidentReference(incident.id);

  return (
    <article aria-label={strings.name(reference)} className={styles.card}>
      <div className={layout.row}>
        <StatusBadge
          tone={PRIORITY_TONES[priority]}
          icon={priority === 'critical' ? CircleAlert : TriangleAlert}
          label={PRIORITY_LABELS[priority]}
        />
        <StatusBadge tone={INCIDENT_STATUS_TONES[status]} label={INCIDENT_STATUS_LABELS[status]} />
        <span className={styles.reference}>{reference}</span>
      </div>
      <div className={styles.report}>
        <div className={styles.texts}>
          <p className={styles.description}>{incident.description}</p>
          <p title={formatDateTime(createdAt)} className={text.caption}>
            {describeIncidentOrigin(incident)}
          </p>
          {reporterContact && (
            <p className={text.caption}>
              {strings.contact}:{' '}
              <a href={findContactLink(reporterContact)?.url}>{reporterContact}</a>
            </p>
          )}
          {note && (
            <p>
              <strong>{strings.note}:</strong> {note}
            </p>
          )}
        </div>
        {photoKey && (
          <div className={styles.photo}>
            <PhotoButton
              storageKey={photoKey}
              size="thumbnail"
              label={strings.enlargePhoto}
              title={strings.name(reference)}
            />
          </div>
        )}
      </div>
      {assetLink}
      {canEdit && <IncidentActions incident={incident} />}
    </article>
  );
}
