import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldDefinition } from '@platemark/core/api/records';
import {
  createFieldDefinition,
  createFieldDefinitionSchema,
  createFieldKey,
  FIELD_KIND_LABELS,
  FIELD_KINDS,
  type FieldDefinitionForm,
} from '@platemark/core/fields/assetTypeSchemas';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { assetTypeStrings } from '@/i18n/assetTypes';
import { commonStrings } from '@/i18n/common';
import { Button } from '@/ui/Button';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormField } from '@/ui/FormField';
import { FormSheet } from '@/ui/FormSheet';
import { RowGroup } from '@/ui/RowGroup';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';

const strings = assetTypeStrings.field;
const KIND_OPTIONS = FIELD_KINDS.map((value) => ({ value, label: FIELD_KIND_LABELS[value] }));

interface FieldDefinitionSheetProps {
  /** Undefined adds a field. */
  definition: FieldDefinition | undefined;
  otherDefinitions: readonly FieldDefinition[];
  onSubmit(definition: FieldDefinition): void;
  onRemove(): void;
  onClose(): void;
}

export function FieldDefinitionSheet({
  definition,
  otherDefinitions,
  onSubmit,
  onRemove,
  onClose,
}: FieldDefinitionSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm<FieldDefinitionForm>({
    defaultValues: {
      label: definition?.label ?? '',
      kind: definition?.kind ?? 'text',
      required: definition?.required ?? false,
      optionsText: definition?.options?.join('\n') ?? '',
    },
    resolver: zodResolver(createFieldDefinitionSchema(otherDefinitions)),
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: isRequired, onChange: setIsRequired } = useController({
    control,
    name: 'required',
  }).field;

  const submitForm = handleSubmit((values) => {
    // A renamed field keeps its key, and with it the stored values.
    const key = definition?.key ?? createFieldKey(values.label, otherDefinitions);
    onClose();
    onSubmit(createFieldDefinition(key, values));
  });

  function removeField(): void {
    onClose();
    onRemove();
  }

  return (
    <FormSheet
      title={definition ? strings.edit : strings.add}
      subtitle={definition && strings.valuesKept}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="label"
        label={strings.label}
        placeholder={strings.labelPlaceholder}
        returnKeyType="done"
      />
      <FormField label={strings.kind}>
        <SegmentedControl
          label={strings.kind}
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </FormField>
      {kind === 'select' && (
        <ControlledTextField
          control={control}
          name="optionsText"
          label={strings.options}
          hint={strings.optionsHint}
          multiline
        />
      )}
      <RowGroup>
        <SwitchRow
          title={strings.required}
          subtitle={strings.requiredHint}
          isOn={isRequired}
          onChange={setIsRequired}
        />
      </RowGroup>
      <Button label={commonStrings.done} onPress={submitForm} />
      {definition && <Button label={strings.remove} variant="danger" onPress={removeField} />}
    </FormSheet>
  );
}
