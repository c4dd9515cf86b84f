import { formatDateTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import { findContactLink } from '@platemark/core/incidents/contactLink';
import { formatIncidentReference } from '@platemark/core/incidents/reference';
import { INCIDENT_SOURCE_LABELS } from '@platemark/core/incidents/sources';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { incidentStrings as strings } from '@/i18n/incidents';
import type { LocalIncident } from '@/store/localRecords';
import { IconButton } from '@/ui/IconButton';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { useSnackbar } from '@/ui/useSnackbar';

const CONTACT_ICONS = { email: Mail, phone: Phone };

export function IncidentFields({ incident }: { incident: LocalIncident }): ReactNode {
  const { id, createdAt, note, reporterContact, source } = incident;
  return (
    <RowGroup>
      {!!note && <ListItem overline={strings.note} title={note} maxLineCount={0} />}
      {!!reporterContact && <ContactRow contact={reporterContact} />}
      <ListItem
        overline={strings.reported}
        title={joinDetails(INCIDENT_SOURCE_LABELS[source], formatDateTime(createdAt))}
      />
      <ListItem overline={strings.reference} title={formatIncidentReference(id)} />
    </RowGroup>
  );
}

function ContactRow({ contact }: { contact: string }): ReactNode {
  const { linking } = useDependencies();
  const showSnackbar = useSnackbar();
  const link = findContactLink(contact);
  const button = link && (
    <IconButton
      variant="outlined"
      icon={CONTACT_ICONS[link.kind]}
      label={strings.contactActions[link.kind]}
      onPress={() =>
        linking.openUrl(link.url).catch(() => showSnackbar({ message: strings.noContactApp }))
      }
    />
  );
  return (
    <ListItem overline={strings.contact} title={contact} maxLineCount={0} iconAction={button} />
  );
}
