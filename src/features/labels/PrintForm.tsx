import type { LabelContent } from '@platemark/core/labels/labelContent';
import { layOutPages, splitIntoFiles } from '@platemark/core/labels/sheetLayout';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLabelSharing } from '@/hooks/useLabelSharing';
import { labelStrings } from '@/i18n/labels';
import { ActionBar } from '@/ui/ActionBar';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SelectField } from '@/ui/SelectField';

import { PaperFields } from './PaperFields';
import { PrintPreview } from './PrintPreview';
import type { PrintSettings } from './usePrintSettings';

const strings = labelStrings.sheet;

export interface SharedPrintFormProps {
  settings: PrintSettings;
  /** Switches between asset labels and blank ones. */
  kindControl: ReactNode;
}

interface PrintFormProps extends SharedPrintFormProps {
  /** What the labels are for, such as a folder's name. */
  subject: string;
  labels: readonly LabelContent[];
  /** A rejection prevents the PDF. */
  onBeforeShare?(): Promise<void>;
  /** Further fields below the preview. */
  children?: ReactNode;
}

export function PrintForm({
  settings,
  kindControl,
  subject,
  labels,
  onBeforeShare,
  children,
}: PrintFormProps): ReactNode {
  const shareLabels = useLabelSharing();
  const { preset, startIndex, offset } = settings;
  const pages = useMemo(
    () => layOutPages(labels, { preset, startIndex, offset }),
    [labels, preset, startIndex, offset],
  );
  const files = splitIntoFiles(pages, preset);
  const [requestedFileIndex, setRequestedFileIndex] = useState(0);
  const fileIndex = Math.min(requestedFileIndex, files.length - 1);
  const isSplit = files.length > 1;

  const sharing = useAsyncAction(async () => {
    await onBeforeShare?.();
    const title = [strings.title, ...(isSplit ? [fileIndex + 1] : []), subject].join(' ');
    await shareLabels({ title, pages: files[fileIndex] ?? [], preset });
  });
  const shareAction = {
    icon: Share,
    label: isSplit ? strings.sharePart(fileIndex + 1, files.length) : strings.share,
    isLoading: sharing.isPending,
    onPress: sharing.run,
  };

  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} />}
      footer={
        <ActionBar primary={shareAction}>
          <InlineAlert tone="danger" message={sharing.errorMessage} />
        </ActionBar>
      }
    >
      {kindControl}
      <PrintPreview
        subject={subject}
        labels={labels}
        pageCount={pages.length}
        settings={settings}
      />
      {children}
      {isSplit && (
        <SelectField
          label={strings.part}
          hint={strings.partHint}
          options={files.map((_, index) => ({
            value: String(index),
            label: strings.partOption(index + 1, files.length),
          }))}
          value={String(fileIndex)}
          onChange={(value) => setRequestedFileIndex(Number(value))}
        />
      )}
      <PaperFields settings={settings} />
    </ScrollScreen>
  );
}
