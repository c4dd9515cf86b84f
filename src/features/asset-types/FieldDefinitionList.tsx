import type { FieldDefinition } from '@platemark/core/api/records';
import { FIELD_KIND_LABELS } from '@platemark/core/fields/assetTypeSchemas';
import { LIMITS } from '@platemark/core/fields/limits';
import { joinDetails } from '@platemark/core/format/details';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { assetTypeStrings as strings } from '@/i18n/assetTypes';
import { IconButton } from '@/ui/IconButton';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';

import { FieldDefinitionSheet } from './FieldDefinitionSheet';

interface FieldDefinitionListProps {
  definitions: FieldDefinition[];
  onChange(definitions: FieldDefinition[]): void;
}

export function FieldDefinitionList({
  definitions,
  onChange,
}: FieldDefinitionListProps): ReactNode {
  // The index after the last definition adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isAtLimit = definitions.length >= LIMITS.fieldsPerType;

  const listOthers = (excludedIndex: number): FieldDefinition[] =>
    definitions.filter((_, index) => index !== excludedIndex);

  function putDefinition(definition: FieldDefinition, fromIndex: number, toIndex: number): void {
    const others = listOthers(fromIndex);
    onChange([...others.slice(0, toIndex), definition, ...others.slice(toIndex)]);
  }

  function renderDefinition(definition: FieldDefinition, index: number): ReactNode {
    const { key, label, kind, required } = definition;
    return (
      <ListItem
        key={key}
        title={label}
        subtitle={joinDetails(FIELD_KIND_LABELS[kind], required && strings.field.required)}
        onPress={() => setEditedIndex(index)}
        iconAction={
          <>
            <IconButton
              icon={ArrowUp}
              label={strings.moveUp(label)}
              isDisabled={index === 0}
              onPress={() => putDefinition(definition, index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={strings.moveDown(label)}
              isDisabled={index === definitions.length - 1}
              onPress={() => putDefinition(definition, index, index + 1)}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <SectionHeading title={strings.fields} count={definitions.length} />
      <RowGroup>
        {definitions.map(renderDefinition)}
        <ListItem
          icon={Plus}
          title={strings.field.add}
          subtitle={isAtLimit && strings.fieldLimit(LIMITS.fieldsPerType)}
          isDisabled={isAtLimit}
          onPress={() => setEditedIndex(definitions.length)}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {strings.standardFieldsHint}
      </Text>
      {editedIndex !== null && (
        <FieldDefinitionSheet
          definition={definitions[editedIndex]}
          otherDefinitions={listOthers(editedIndex)}
          onSubmit={(definition) => putDefinition(definition, editedIndex, editedIndex)}
          onRemove={() => onChange(listOthers(editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
