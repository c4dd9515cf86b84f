import { useState, type ReactNode } from 'react';

import { usePublicBaseUrl } from '@/hooks/useWorkspace';
import { labelStrings } from '@/i18n/labels';
import { ModalHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { AssetLabelsForm } from './AssetLabelsForm';
import { BlankLabelsForm } from './BlankLabelsForm';
import type { LabelScope } from './useAssetLabels';
import { usePrintSettings } from './usePrintSettings';

const strings = labelStrings.sheet;

type LabelKind = 'assets' | 'blank';

const KIND_OPTIONS = [
  { value: 'assets', label: strings.assetLabels },
  { value: 'blank', label: strings.blankLabels },
] as const;

/** Without a `scope`, it prints only blank labels. */
export function LabelsScreen({ scope }: { scope: LabelScope | null }): ReactNode {
  const publicBaseUrl = usePublicBaseUrl();
  const settings = usePrintSettings();
  const [kind, setKind] = useState<LabelKind>('assets');

  if (!publicBaseUrl) {
    return (
      <ScrollScreen header={<ModalHeader title={strings.title} />}>
        <LoadingPlaceholder />
      </ScrollScreen>
    );
  }
  const kindControl = scope && (
    <SegmentedControl<LabelKind>
      label={strings.kind}
      options={KIND_OPTIONS}
      value={kind}
      onChange={setKind}
    />
  );
  const formProps = { publicBaseUrl, settings, kindControl };
  return scope && kind === 'assets' ? (
    <AssetLabelsForm {...formProps} scope={scope} onPrintBlankLabels={() => setKind('blank')} />
  ) : (
    <BlankLabelsForm {...formProps} />
  );
}
