import { compareVersions, type FieldChoices } from '@platemark/core/conflicts/merge';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { syncStrings } from '@/i18n/sync';
import { acceptDeletion, keepMergedRecord } from '@/store/commands/resolveConflict';
import type { Conflict } from '@/store/queries/conflicts';
import { ActionBar } from '@/ui/ActionBar';
import { InlineAlert } from '@/ui/InlineAlert';
import { layoutStyles } from '@/ui/layout';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { useRecordAppearance } from '../useRecordAppearance';
import { FieldPicker } from './FieldPicker';

const strings = syncStrings.conflict;

interface ConflictFormProps {
  conflict: Conflict;
  header: ReactNode;
  onResolved(): void;
}

interface ConflictTexts {
  explanation: string;
  keepLabel: string;
  /** Set if one side has deleted the record. */
  deleteLabel?: string;
}

function getConflictTexts({ local, server }: Conflict): ConflictTexts {
  if (server.deletedAt) {
    return {
      explanation: strings.deletedOnServer,
      keepLabel: strings.restore,
      deleteLabel: strings.acceptDeletion,
    };
  }
  if (local.deletedAt) {
    return {
      explanation: strings.deletedOnPhone,
      keepLabel: strings.keep,
      deleteLabel: strings.deleteAnyway,
    };
  }
  return { explanation: strings.editedOnBoth, keepLabel: strings.save };
}

export function ConflictForm({ conflict, header, onResolved }: ConflictFormProps): ReactNode {
  const store = useWorkspaceStore();
  const { title, leading } = useRecordAppearance(conflict.collection, conflict.local);
  const [choices, setChoices] = useState<FieldChoices>({});
  const resolution = useAsyncAction(async (isKept: boolean) => {
    await (isKept ? keepMergedRecord(store, conflict, choices) : acceptDeletion(store, conflict));
    onResolved();
  });

  const { explanation, keepLabel, deleteLabel } = getConflictTexts(conflict);
  const differences = compareVersions(conflict.collection, conflict);
  const undecidedCount = differences.filter(
    ({ key, changedOn }) => changedOn === 'both' && !choices[key],
  ).length;

  return (
    <ScrollScreen
      header={header}
      footer={
        <ActionBar
          primary={{
            label: keepLabel,
            isLoading: resolution.isPending,
            onPress: () => resolution.run(true),
          }}
          secondary={
            deleteLabel ? { label: deleteLabel, onPress: () => resolution.run(false) } : undefined
          }
          disabledReason={undecidedCount > 0 ? strings.undecided(undecidedCount) : undefined}
        >
          <InlineAlert tone="danger" message={resolution.errorMessage} />
        </ActionBar>
      }
    >
      <View style={styles.summary}>
        {leading}
        <View style={layoutStyles.fill}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {explanation}
          </Text>
        </View>
      </View>
      <FieldPicker
        conflict={conflict}
        differences={differences}
        choices={choices}
        onChange={setChoices}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
