import { zodResolver } from '@hookform/resolvers/zod';
import { inventorySchema, type InventoryValues } from '@platemark/core/inventories/inventorySchema';
import { SITE_KIND_LABELS, SITE_KINDS } from '@platemark/core/inventories/siteKinds';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { SITE_KIND_ICONS } from '@/components/siteKindIcons';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { commonStrings } from '@/i18n/common';
import { inventoriesStrings } from '@/i18n/inventories';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormField } from '@/ui/FormField';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { goBack } from '@/ui/navigation';
import { OptionGroup } from '@/ui/OptionGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const strings = inventoriesStrings.form;
const resolver = zodResolver(inventorySchema);

const SITE_KIND_OPTIONS = SITE_KINDS.map((value) => ({
  value,
  label: SITE_KIND_LABELS[value],
  icon: SITE_KIND_ICONS[value],
}));

interface InventoryFormProps {
  title: string;
  submitLabel: string;
  initialValues: InventoryValues;
  /** Resolves to whether the values were saved, in which case the form closes. */
  onSubmit(values: InventoryValues): Promise<boolean>;
}

export function InventoryForm({
  title,
  submitLabel,
  initialValues: { name, clientLabel, siteKind },
  onSubmit,
}: InventoryFormProps): ReactNode {
  const { haptics } = useDependencies();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { name, clientLabel: clientLabel ?? '', siteKind },
  });
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);

  async function saveAndClose(values: InventoryValues): Promise<void> {
    if (!(await onSubmit(values))) return;
    haptics.playFeedback('save');
    allowExit();
    goBack();
  }

  const submission = useAsyncAction(() => handleSubmit(saveAndClose)());

  return (
    <ScrollScreen
      header={<ModalHeader title={title} />}
      footer={
        <ActionBar
          primary={{ label: submitLabel, isLoading: submission.isPending, onPress: submission.run }}
        >
          <InlineAlert tone="danger" message={submission.errorMessage} />
        </ActionBar>
      }
    >
      <ControlledTextField
        control={control}
        name="name"
        label={strings.name}
        placeholder={strings.namePlaceholder}
        autoFocus={name === ''}
      />
      <ControlledTextField
        control={control}
        name="clientLabel"
        label={strings.clientLabel}
        labelNote={commonStrings.optional}
        hint={strings.clientLabelHint}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormField label={strings.siteKind}>
        <Controller
          control={control}
          name="siteKind"
          render={({ field }) => (
            <OptionGroup
              label={strings.siteKind}
              options={SITE_KIND_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FormField>
      {discardSheet}
    </ScrollScreen>
  );
}
