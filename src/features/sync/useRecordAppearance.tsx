import type { Collection } from '@platemark/core/api/records';
import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import Shapes from 'lucide-react-native/icons/shapes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { AssetThumbnail } from '@/components/photos/AssetThumbnail';
import { NODE_ICONS } from '@/components/tree/nodeIcons';
import { useAsset } from '@/hooks/useAssets';
import { useRecord } from '@/hooks/useRecords';
import { syncStrings } from '@/i18n/sync';
import type { LocalRecord } from '@/store/localRecords';
import type { IconComponent } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { sizes } from '@/ui/theme';

const COLLECTION_ICONS: Record<Collection, IconComponent> = {
  members: User,
  assetTypes: Shapes,
  inventories: Boxes,
  folders: NODE_ICONS.folder,
  locations: NODE_ICONS.location,
  assets: Package,
  analyses: Package,
  incidents: TriangleAlert,
  labels: QrCode,
  audits: ClipboardCheck,
  auditChunks: ClipboardCheck,
  auditObservations: ClipboardCheck,
};

export interface RecordAppearance {
  title: string;
  leading: ReactNode;
}

function getRecordName(record: LocalRecord): string | undefined {
  if ('email' in record) {
    return record.email;
  }
  if ('code' in record) {
    return record.code ?? undefined;
  }
  return 'name' in record ? record.name : undefined;
}

/** An analysis, an incident, an observation or a bound label appears as its asset. */
export function useRecordAppearance(collection: Collection, record: LocalRecord): RecordAppearance {
  const referencedId = 'assetId' in record ? record.assetId : null;
  const { asset: referencedAsset } = useAsset(referencedId ?? undefined);
  const asset = 'qrToken' in record ? record : referencedAsset;
  const assetType = useRecord('assetTypes', asset?.typeId);
  if (asset) {
    return {
      title: getAssetDisplayName(asset, assetType),
      leading: <AssetThumbnail asset={asset} />,
    };
  }
  return {
    title: getRecordName(record) ?? syncStrings.subjects[collection],
    leading: <IconTile icon={COLLECTION_ICONS[collection]} size={sizes.thumbnail} />,
  };
}
