import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { LoadBoundary } from '@/components/LoadBoundary';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { labelStrings } from '@/i18n/labels';
import { getPositionName } from '@/store/queries/tree';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { PrintForm, type SharedPrintFormProps } from './PrintForm';
import { useAssetLabels, type LabelScope } from './useAssetLabels';

interface AssetLabelsFormProps extends SharedPrintFormProps {
  publicBaseUrl: string;
  scope: LabelScope;
  onPrintBlankLabels(): void;
}

export function AssetLabelsForm({
  publicBaseUrl,
  scope,
  onPrintBlankLabels,
  ...formProps
}: AssetLabelsFormProps): ReactNode {
  const { inventoryId, folderId = null, locationId = null } = scope;
  const { labels, ...loadState } = useAssetLabels(publicBaseUrl, scope);
  const scopeName = useStoreQuery((store) =>
    getPositionName(store, inventoryId, { folderId, locationId }),
  );

  if (labels.length > 0 && !loadState.isLoading && !loadState.error) {
    return <PrintForm {...formProps} subject={scopeName} labels={labels} />;
  }
  return (
    <ScrollScreen header={<ModalHeader title={labelStrings.sheet.title} />}>
      {formProps.kindControl}
      <LoadBoundary loadState={loadState}>
        <EmptyView
          icon={QrCode}
          {...labelStrings.sheet.empty}
          action={{ label: labelStrings.printBlankLabels, onPress: onPrintBlankLabels }}
        />
      </LoadBoundary>
    </ScrollScreen>
  );
}
