import { describeField } from '@platemark/core/conflicts/describeField';
import type { FieldChoices, FieldDifference } from '@platemark/core/conflicts/merge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHistoryContext } from '@/hooks/useHistoryContext';
import { syncStrings } from '@/i18n/sync';
import type { Conflict } from '@/store/queries/conflicts';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { FieldOptions, type FieldOptionsProps, PreselectedFieldRow } from './FieldOptions';

const strings = syncStrings.conflict;

interface FieldPickerProps {
  conflict: Conflict;
  differences: FieldDifference[];
  choices: FieldChoices;
  onChange(choices: FieldChoices): void;
}

export function FieldPicker({
  conflict,
  differences,
  choices,
  onChange,
}: FieldPickerProps): ReactNode {
  const localContext = useHistoryContext(conflict.local);
  const serverContext = useHistoryContext(conflict.server);

  function getOptions(key: string): FieldOptionsProps {
    const local = describeField(key, conflict.local, localContext);
    return {
      label: local.label,
      values: { local, server: describeField(key, conflict.server, serverContext) },
      changedAt: { local: conflict.changedAt, server: conflict.server.updatedAt },
      chosenSide: choices[key],
      onChoose: (side) => onChange({ ...choices, [key]: side }),
    };
  }

  const twoSidedGroups = differences
    .filter(({ changedOn }) => changedOn === 'both')
    .map(({ key }) => <LabeledFieldOptions key={key} {...getOptions(key)} />);
  const oneSidedRows = differences.flatMap(({ key, changedOn }) =>
    changedOn === 'both'
      ? []
      : [
          <PreselectedFieldRow
            key={key}
            {...getOptions(key)}
            chosenSide={choices[key] ?? changedOn}
          />,
        ],
  );

  return (
    <>
      {twoSidedGroups.length > 0 && (
        <SectionHeading title={strings.changedInBoth} count={twoSidedGroups.length} />
      )}
      {twoSidedGroups}
      {oneSidedRows.length > 0 && (
        <SectionHeading title={strings.changedOnOneSide} count={oneSidedRows.length} />
      )}
      <RowGroup>{oneSidedRows}</RowGroup>
    </>
  );
}

function LabeledFieldOptions(props: FieldOptionsProps): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label">{props.label}</Text>
      <FieldOptions {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
