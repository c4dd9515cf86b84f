import { zodResolver } from '@hookform/resolvers/zod';
import {
  incidentReportSchema,
  type IncidentReportValues,
} from '@platemark/core/incidents/incidentSchemas';
import { PRIORITIES, PRIORITY_LABELS } from '@platemark/core/incidents/priorities';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ActiveAssetGate } from '@/components/asset-form/ActiveAssetGate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { incidentStrings } from '@/i18n/incidents';
import { reportIncident } from '@/store/commands/incidents';
import type { LocalAsset } from '@/store/localRecords';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormField } from '@/ui/FormField';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { goBack } from '@/ui/navigation';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useDiscardGuard } from '@/ui/useDiscardGuard';
import { useSnackbar } from '@/ui/useSnackbar';

import { IncidentAssetRow } from './IncidentAssetRow';
import { ReportPhotoField } from './ReportPhotoField';
import { useReportPhoto } from './useReportPhoto';

const strings = incidentStrings.report;

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

export function ReportIncidentScreen({ assetId }: { assetId: string }): ReactNode {
  return (
    <ActiveAssetGate assetId={assetId} header={<ModalHeader title={strings.title} />}>
      {(asset) => <ReportForm asset={asset} />}
    </ActiveAssetGate>
  );
}

function ReportForm({ asset }: { asset: LocalAsset }): ReactNode {
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const photo = useReportPhoto();
  const { control, handleSubmit, formState } = useForm<IncidentReportValues>({
    defaultValues: { description: '', priority: 'medium' },
    resolver: zodResolver(incidentReportSchema),
  });
  const { value: priority, onChange: setPriority } = useController({
    control,
    name: 'priority',
  }).field;
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty || !!photo.localPath, {
    onDiscard: photo.removePhoto,
  });

  const saving = useAsyncAction(async (values: IncidentReportValues) => {
    await reportIncident(store, asset, { ...values, photoLocalPath: photo.localPath });
    haptics.playFeedback('save');
    showSnackbar({ message: isOnline ? strings.sent : strings.queued });
    allowExit();
    goBack();
  });
  const submitAction = {
    label: strings.submit,
    isLoading: saving.isPending || photo.adding.isPending,
    onPress: handleSubmit((values) => saving.run(values)),
  };

  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} />}
      footer={
        <ActionBar primary={submitAction}>
          <InlineAlert tone="danger" message={saving.errorMessage} />
        </ActionBar>
      }
    >
      <RowGroup>
        <IncidentAssetRow asset={asset} isLink={false} />
      </RowGroup>
      <ControlledTextField
        control={control}
        name="description"
        label={strings.description}
        multiline
      />
      <FormField label={strings.priority} hint={strings.priorityHints[priority]}>
        <SegmentedControl
          label={strings.priority}
          options={PRIORITY_OPTIONS}
          value={priority}
          onChange={setPriority}
        />
      </FormField>
      <ReportPhotoField photo={photo} />
      {discardSheet}
    </ScrollScreen>
  );
}
