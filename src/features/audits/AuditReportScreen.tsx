import { createExport, type ExportFormat } from '@platemark/core/api/exports';
import type { Audit } from '@platemark/core/api/records';
import { EXPORT_FORMAT_TEXTS } from '@platemark/core/exports/exportOptions';
import { useState, type ReactNode } from 'react';

import { ExportStatusView } from '@/components/export/ExportStatusView';
import { FORMAT_ICONS } from '@/components/export/formatIcons';
import { UnsentChangesAlert } from '@/components/export/UnsentChangesAlert';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useExportDownload, type DownloadedExport } from '@/hooks/useExportDownload';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useApiClient, useStoreQuery } from '@/hooks/useWorkspaceStore';
import { auditStrings } from '@/i18n/audits';
import { exportStrings } from '@/i18n/export';
import { isAuditUploaded } from '@/store/queries/audits';
import { ActionBar } from '@/ui/ActionBar';
import { FormField } from '@/ui/FormField';
import { ModalHeader, ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { OptionGroup } from '@/ui/OptionGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { AuditGate } from './AuditGate';

const strings = auditStrings.report;

const FORMAT_OPTIONS = (['pdf', 'xlsx'] as const).map((format) => ({
  value: format,
  icon: FORMAT_ICONS[format],
  label: EXPORT_FORMAT_TEXTS[format].label,
  description: strings.formatDescriptions[format],
}));

export function AuditReportScreen({ auditId }: { auditId: string }): ReactNode {
  return (
    <AuditGate auditId={auditId} header={<ModalHeader title={strings.title} />}>
      {(audit) => <AuditReport audit={audit} />}
    </AuditGate>
  );
}

function useDisabledReason(audit: Audit): string | undefined {
  const isOnline = useIsOnline();
  const isUploaded = useStoreQuery((store) => isAuditUploaded(store, audit));
  if (!isOnline) return exportStrings.offline;
  return isUploaded ? undefined : auditStrings.notUploaded;
}

function AuditReport({ audit }: { audit: Audit }): ReactNode {
  const { id: auditId, inventoryId } = audit;
  const client = useApiClient();
  const { sharing } = useDependencies();
  const disabledReason = useDisabledReason(audit);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const share = useAsyncAction(({ path, contentType }: DownloadedExport) =>
    sharing.shareFile(path, contentType),
  );
  const download = useExportDownload(
    () => createExport(client, { inventoryId, auditId, format }),
    share.run,
  );

  if (download.state !== null) {
    return (
      <ExportStatusView
        title={strings.title}
        state={download.state}
        subjectName={audit.name}
        options={{ format, includePhotos: false }}
        share={share}
        onRetry={download.start}
        onReset={download.reset}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} />}
      footer={
        <ActionBar
          primary={{ label: exportStrings.start, onPress: download.start }}
          disabledReason={disabledReason}
        />
      }
    >
      <ScreenTitle title={audit.name} />
      <UnsentChangesAlert inventoryId={inventoryId} />
      {audit.finishedAt === null && <InlineAlert message={strings.interim} />}
      <FormField label={exportStrings.format}>
        <OptionGroup<ExportFormat>
          label={exportStrings.format}
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
      </FormField>
    </ScrollScreen>
  );
}
