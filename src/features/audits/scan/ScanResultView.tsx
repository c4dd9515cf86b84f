import type { Audit } from '@platemark/core/api/records';
import { getOutcomeBadge } from '@platemark/core/audits/outcomes';
import { joinDetails } from '@platemark/core/format/details';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetChoiceSheet } from '@/components/scanning/AssetChoiceSheet';
import { useRecord } from '@/hooks/useRecords';
import { auditStrings } from '@/i18n/audits';
import { commonStrings } from '@/i18n/common';
import { scanStrings } from '@/i18n/scan';
import { Button } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';
import { GroupedRow } from '@/ui/RowGroup';
import { StatusBadge } from '@/ui/StatusBadge';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { SubjectActions, SubjectItem } from '../SubjectItem';
import { useRelocation, useSubject } from '../useSubject';
import type { ScanResult, ScanSession } from './useScanSession';

const strings = auditStrings.scan;

interface ScanResultViewProps {
  audit: Audit;
  session: ScanSession;
}

type ResultProps<Kind> = ScanResultViewProps & { result: Extract<ScanResult, { kind: Kind }> };

/** The last scan, on the scanner's panel. */
export function ScanResultView(props: ScanResultViewProps): ReactNode {
  const result = props.session.lastResult;
  switch (result?.kind) {
    case 'observed':
      return <ObservedCard {...props} result={result} />;
    case 'ambiguous':
      return (
        <AssetChoiceSheet
          title={scanStrings.severalMatches(result.assets.length)}
          assets={result.assets}
          onSelect={({ id }) => props.session.observeSubject({ assetId: id, code: null })}
          onClose={props.session.clearResult}
        />
      );
    case 'unknown':
      return <UnknownCodeAlert {...props} result={result} />;
    case 'failed':
      return <InlineAlert tone="danger" message={result.message} />;
    default:
      return (
        <Text variant="secondary" color="onOverlay" style={styles.hint}>
          {strings.hint}
        </Text>
      );
  }
}

function ObservedCard({ audit, session, result }: ResultProps<'observed'>): ReactNode {
  const { observation } = result;
  const subject = useSubject(audit, result.subjectKey);
  const { isMoved, moveAsset } = useRelocation(audit, subject);
  const outcomeBadge = getOutcomeBadge(subject.outcome, audit);
  useAnnouncement(joinDetails(outcomeBadge.label, subject.name));

  return (
    <GroupedRow isFirst isLast>
      <SubjectItem
        subject={subject}
        badges={
          <>
            <StatusBadge {...outcomeBadge} />
            {isMoved && <StatusBadge label={auditStrings.moved} tone="success" icon={Check} />}
            {!observation && <StatusBadge label={strings.repeat} />}
          </>
        }
      />
      {(moveAsset || observation) && (
        <SubjectActions>
          {moveAsset && <Button isCompact label={auditStrings.moveHere} onPress={moveAsset} />}
          {observation && (
            <Button
              variant="outlined"
              isCompact
              label={strings.undo}
              onPress={() => session.undoObservation(observation)}
            />
          )}
        </SubjectActions>
      )}
    </GroupedRow>
  );
}

function UnknownCodeAlert({ session, result }: ResultProps<'unknown'>): ReactNode {
  const otherInventory = useRecord('inventories', result.otherInventoryId);
  return (
    <InlineAlert
      tone="warning"
      title={
        otherInventory ? strings.otherInventory(otherInventory.name) : scanStrings.unknownCode.title
      }
      message={result.code}
      action={{
        label: strings.recordCode,
        onPress: () => session.observeSubject({ assetId: null, code: result.code }),
      }}
      secondaryAction={{ label: commonStrings.dismiss, onPress: session.clearResult }}
    />
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
