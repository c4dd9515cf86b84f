import { EXPORT_FORMAT_TEXTS, type ExportOptions } from '@platemark/core/exports/exportOptions';
import { joinDetails } from '@platemark/core/format/details';
import { formatFileSize } from '@platemark/core/format/fileSizes';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import type { AsyncAction } from '@/hooks/useAsyncAction';
import type { DownloadedExport, ExportState } from '@/hooks/useExportDownload';
import { commonStrings } from '@/i18n/common';
import { exportStrings as strings } from '@/i18n/export';
import { ActionBar } from '@/ui/ActionBar';
import { EmptyView, type EmptyViewProps } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { IconTile } from '@/ui/IconTile';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { ProgressBar } from '@/ui/ProgressBar';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { FORMAT_ICONS } from './formatIcons';

interface ExportStatusViewProps {
  title: string;
  state: ExportState;
  /** What the report is of. */
  subjectName: string;
  options: Pick<ExportOptions, 'format' | 'includePhotos'>;
  share: AsyncAction<[file: DownloadedExport]>;
  onRetry(): void;
  onReset(): void;
}

function describeState(state: ExportState): EmptyViewProps {
  switch (state.status) {
    case 'preparing':
      return { icon: Hourglass, title: strings.preparing, message: strings.keepOpen };
    case 'downloading':
      return { icon: Download, title: strings.downloading, message: strings.keepOpen };
    case 'ready':
      return { icon: Check, ...strings.ready };
    case 'failed':
      return { icon: CircleAlert, isError: true, ...state.error };
  }
}

export function ExportStatusView(props: ExportStatusViewProps): ReactNode {
  const { title, state } = props;
  const description = describeState(state);
  useAnnouncement(description.title);
  return (
    <ScrollScreen header={<ModalHeader title={title} />} footer={<Actions {...props} />}>
      <EmptyView {...description} />
      <RowGroup>
        <ReportRow {...props} />
      </RowGroup>
      {'fraction' in state && <ProgressBar label={description.title} fraction={state.fraction} />}
    </ScrollScreen>
  );
}

function ReportRow({ state, subjectName, options }: ExportStatusViewProps): ReactNode {
  const icon = <IconTile icon={FORMAT_ICONS[options.format]} />;
  if (state.status === 'ready') {
    const { fileName, assetCount, byteCount } = state.file;
    const details = joinDetails(strings.assetCount(assetCount), formatFileSize(byteCount));
    return <ListItem leading={icon} title={fileName} subtitle={details} maxLineCount={0} />;
  }
  return (
    <ListItem
      leading={icon}
      title={subjectName}
      subtitle={joinDetails(
        EXPORT_FORMAT_TEXTS[options.format].label,
        options.includePhotos && strings.withPhotos,
      )}
      value={'fraction' in state ? strings.percent(state.fraction) : undefined}
    />
  );
}

function Actions({ state, share, onRetry, onReset }: ExportStatusViewProps): ReactNode {
  switch (state.status) {
    case 'ready':
      return (
        <ActionBar
          secondary={{ label: strings.newExport, onPress: onReset }}
          primary={{ label: strings.share, icon: Share, onPress: () => share.run(state.file) }}
        >
          <InlineAlert tone="danger" message={share.errorMessage} />
        </ActionBar>
      );
    case 'failed':
      return (
        <ActionBar
          secondary={{ label: commonStrings.cancel, onPress: onReset }}
          primary={{ label: strings.retry, onPress: onRetry }}
        />
      );
    default:
      return (
        <ActionBar
          primary={{ label: commonStrings.cancel, variant: 'outlined', onPress: onReset }}
        />
      );
  }
}
