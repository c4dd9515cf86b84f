import type { ExportFormat } from '@platemark/core/api/exports';
import {
  describeExceededLimit,
  describePhotoOption,
  EXPORT_FORMAT_TEXTS,
  type ExportOptions,
} from '@platemark/core/exports/exportOptions';
import type { ReactNode } from 'react';

import { FORMAT_ICONS } from '@/components/export/formatIcons';
import { UnsentChangesAlert } from '@/components/export/UnsentChangesAlert';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { exportStrings as strings } from '@/i18n/export';
import { ActionBar } from '@/ui/ActionBar';
import { FormField } from '@/ui/FormField';
import { ModalHeader } from '@/ui/Header';
import type { Option } from '@/ui/option';
import { OptionGroup } from '@/ui/OptionGroup';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SwitchRow } from '@/ui/SwitchRow';

import { ScopeField } from './ScopeField';
import type { ExportScope } from './useExportScope';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'pdf', icon: FORMAT_ICONS.pdf, ...EXPORT_FORMAT_TEXTS.pdf },
  { value: 'xlsx', icon: FORMAT_ICONS.xlsx, ...EXPORT_FORMAT_TEXTS.xlsx },
];

interface ExportFormProps {
  scope: ExportScope;
  options: ExportOptions;
  onChange(options: ExportOptions): void;
  onSubmit(): void;
}

function describeScopeProblem(
  options: ExportOptions,
  { assetCount }: ExportScope,
): string | undefined {
  return assetCount === 0 ? strings.noAssets : describeExceededLimit(options, assetCount ?? 0);
}

export function ExportForm({ scope, options, onChange, onSubmit }: ExportFormProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} />}
      footer={
        <ActionBar
          primary={{ label: strings.start, onPress: onSubmit }}
          disabledReason={isOnline ? describeScopeProblem(options, scope) : strings.offline}
        />
      }
    >
      <UnsentChangesAlert inventoryId={scope.inventoryId} />
      <FormField label={strings.format}>
        <OptionGroup
          label={strings.format}
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={(format) => onChange({ ...options, format })}
        />
      </FormField>
      <ScopeField scope={scope} onChange={(folderId) => onChange({ ...options, folderId })} />
      <RowGroup>
        <SwitchRow
          title={strings.includePhotos}
          subtitle={describePhotoOption(options.format, scope.assetCount ?? 0)}
          isOn={options.includePhotos}
          onChange={(includePhotos) => onChange({ ...options, includePhotos })}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
