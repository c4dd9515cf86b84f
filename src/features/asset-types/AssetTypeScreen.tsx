import { zodResolver } from '@hookform/resolvers/zod';
import type { AssetType } from '@platemark/core/api/records';
import { assetTypeFormSchema, type AssetTypeForm } from '@platemark/core/fields/assetTypeSchemas';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecord } from '@/hooks/useRecords';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { assetTypeStrings as strings } from '@/i18n/assetTypes';
import { commonStrings } from '@/i18n/common';
import { saveRecord } from '@/store/commands/saveRecords';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { DeleteTypeButton } from './DeleteTypeButton';
import { FieldDefinitionList } from './FieldDefinitionList';
import { IconPicker } from './IconPicker';

/** Edits the type `typeId`, or creates one without it. */
export function AssetTypeScreen({ typeId }: { typeId?: string }): ReactNode {
  const assetType = useRecord('assetTypes', typeId);
  if (typeId && !assetType) {
    return (
      <ScrollScreen header={<ModalHeader title={strings.editType} />}>
        <EmptyView icon={Shapes} {...strings.missing} />
      </ScrollScreen>
    );
  }
  return <AssetTypeEditor assetType={assetType ?? null} />;
}

function AssetTypeEditor({ assetType }: { assetType: AssetType | null }): ReactNode {
  const store = useWorkspaceStore();
  const [base] = useState(assetType);
  const [id] = useState(() => base?.id ?? store.generateUuid());
  const { control, formState, handleSubmit } = useForm<AssetTypeForm>({
    defaultValues: {
      name: base?.name ?? '',
      icon: base?.icon ?? 'general',
      fieldDefs: base?.fieldDefs ?? [],
    },
    resolver: zodResolver(assetTypeFormSchema),
  });
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    allowExit();
    goBack();
  }

  const save = useAsyncAction(
    handleSubmit(async (values) => {
      await saveRecord(store, 'assetTypes', { id, ...values }, base);
      closeEditor();
    }),
  );

  return (
    <ScrollScreen
      header={<ModalHeader title={base ? strings.editType : strings.newType} />}
      footer={
        <ActionBar
          primary={{ label: commonStrings.save, isLoading: save.isPending, onPress: save.run }}
        >
          <InlineAlert tone="danger" message={save.errorMessage} />
        </ActionBar>
      }
    >
      <ControlledTextField
        control={control}
        name="name"
        label={strings.name}
        placeholder={strings.namePlaceholder}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => <IconPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="fieldDefs"
        render={({ field }) => (
          <FieldDefinitionList definitions={field.value} onChange={field.onChange} />
        )}
      />
      {base && <DeleteTypeButton assetType={base} onDeleted={closeEditor} />}
      {discardSheet}
    </ScrollScreen>
  );
}
