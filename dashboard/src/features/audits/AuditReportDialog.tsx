import type { ExportFormat } from '@platemark/core/api/exports';
import type { Audit } from '@platemark/core/api/records';
import { EXPORT_FORMAT_TEXTS } from '@platemark/core/exports/exportOptions';
import { useState, type ReactNode } from 'react';

import { ReportDialog } from '../../components/ReportDialog';
import { auditStrings } from '../../i18n/audits';
import { exportStrings } from '../../i18n/export';
import { OptionGroup } from '../../ui/Choices';
import { InlineAlert } from '../../ui/InlineAlert';

const strings = auditStrings.report;

const FORMAT_OPTIONS = (['pdf', 'xlsx'] as const).map((format) => ({
  value: format,
  label: EXPORT_FORMAT_TEXTS[format].label,
  description: strings.formatDescriptions[format],
}));

export function AuditReportDialog({
  audit,
  onClose,
}: {
  audit: Audit;
  onClose(): void;
}): ReactNode {
  const [format, setFormat] = useState<ExportFormat>('pdf');
  return (
    <ReportDialog
      title={strings.title}
      description={audit.name}
      input={{ inventoryId: audit.inventoryId, auditId: audit.id, format }}
      onClose={onClose}
    >
      {audit.finishedAt === null && <InlineAlert message={strings.interim} />}
      <OptionGroup<ExportFormat>
        label={exportStrings.format}
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
    </ReportDialog>
  );
}
