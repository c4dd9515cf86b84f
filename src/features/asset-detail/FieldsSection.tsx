import { listFilledFields, type FilledField } from '@platemark/core/fields/formattedValues';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatOptions } from '@/hooks/useFormatOptions';
import { useRecord } from '@/hooks/useRecords';
import { usePermissions } from '@/hooks/useWorkspace';
import { assetDetailStrings as strings } from '@/i18n/assetDetail';
import type { LocalAsset } from '@/store/localRecords';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function FieldsSection({ asset }: { asset: LocalAsset }): ReactNode {
  const assetType = useRecord('assetTypes', asset.typeId);
  const filledFields = listFilledFields(asset, assetType, useFormatOptions());
  const isRetained = ({ field }: FilledField): boolean =>
    field.isCustom && !assetType?.fieldDefs.some(({ key }) => key === field.key);
  const currentFields = filledFields.filter((field) => !isRetained(field));
  const retainedFields = filledFields.filter(isRetained);

  return (
    <>
      {currentFields.length > 0 ? (
        <FieldCard fields={currentFields} />
      ) : (
        <EmptyFieldCard assetId={asset.id} />
      )}
      {retainedFields.length > 0 && (
        <>
          <SectionHeading title={strings.retainedFields} />
          <FieldCard fields={retainedFields} />
        </>
      )}
    </>
  );
}

function FieldCard({ fields }: { fields: readonly FilledField[] }): ReactNode {
  return (
    <Card style={styles.grid}>
      {fields.map(({ field, text }) => {
        const isDescription = field.id === 'description';
        return (
          <View key={field.id} accessible style={[styles.field, isDescription && styles.fullWidth]}>
            <Text variant="caption" color="textSecondary">
              {field.label}
            </Text>
            <Text variant={isDescription ? 'body' : 'rowTitle'} selectable>
              {text}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

function EmptyFieldCard({ assetId }: { assetId: string }): ReactNode {
  const { canEdit } = usePermissions();
  return (
    <Card style={styles.emptyCard}>
      <Text color="textSecondary">{strings.noDetails}</Text>
      {canEdit && (
        <Button
          variant="outlined"
          isCompact
          icon={Pencil}
          label={strings.addDetails}
          onPress={() => router.navigate(`/asset/${assetId}/edit`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingRight: spacing.sm },
  // A value wider than half the card takes a row, so a serial number is never broken to fit.
  field: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
  fullWidth: { width: '100%' },
  emptyCard: { alignItems: 'flex-start' },
});
