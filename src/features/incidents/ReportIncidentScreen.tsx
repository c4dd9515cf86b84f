import { zodResolver } from '@hookform/resolvers/zod';
import {
  incidentReportSchema,
  type IncidentReportValues,
} from '@platemark/core/incidents/incidentSchemas';
import { PRIORITIES, PRIORITY_LABELS } from '@platemark/core/incidents/priorities';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { AssetFormGate, type AssetFormProps } from '@/components/form-drafts/AssetFormGate';
import { useFormDraft, useOpenedForm } from '@/components/form-drafts/useFormDraft';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { incidentStrings } from '@/i18n/incidents';
import { reportIncident, type IncidentReport } from '@/store/commands/incidents';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormField } from '@/ui/FormField';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { goBack } from '@/ui/navigation';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useSnackbar } from '@/ui/useSnackbar';

import { IncidentAssetRow } from './IncidentAssetRow';
import { ReportPhotoField } from './ReportPhotoField';
import { useReportPhoto } from './useReportPhoto';

const strings = incidentStrings.report;

const FORMS = ['report'] as const;
const EMPTY_REPORT: IncidentReport = { description: '', priority: 'medium' };
const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

export function ReportIncidentScreen({ assetId }: { assetId: string }): ReactNode {
  return (
    <AssetFormGate assetId={assetId} forms={FORMS} header={<ModalHeader title={strings.title} />}>
      {(props) => <ReportForm {...props} />}
    </AssetFormGate>
  );
}

function ReportForm(props: AssetFormProps): ReactNode {
  const { asset } = props;
  const store = useWorkspaceStore();
  const { haptics } = useDependencies();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const openedForm = useOpenedForm('report', props);
  const { photoLocalPath, ...defaultValues } = openedForm.restoredDraft?.input ?? EMPTY_REPORT;
  const photo = useReportPhoto(photoLocalPath);
  const { control, handleSubmit } = useForm<IncidentReportValues>({
    defaultValues,
    resolver: zodResolver(incidentReportSchema),
  });
  const description = useWatch({ control, name: 'description' });
  const { value: priority, onChange: setPriority } = useController({
    control,
    name: 'priority',
  }).field;
  const { draftAlert, discardSheet, commitDraft, allowExit } = useFormDraft(openedForm, {
    input: { description, priority, photoLocalPath: photo.localPath },
    isDirty: description !== '' || priority !== EMPTY_REPORT.priority || !!photo.localPath,
  });

  const saving = useAsyncAction(async (values: IncidentReportValues) => {
    const report = { ...values, photoLocalPath: photo.localPath };
    await commitDraft((localValues) => reportIncident(store, asset, report, localValues));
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
      {draftAlert}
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
