import type { AssetIdentity } from '@platemark/core/assets/newAsset';
import { encodeQrToken, QR_TOKEN_BYTE_COUNT } from '@platemark/core/assets/qrToken';

import type { RandomService } from '@/services/dependencies';

import type { WorkspaceStore } from './workspaceStore';

export function generateQrToken(random: RandomService): string {
  return encodeQrToken(random.generateBytes(QR_TOKEN_BYTE_COUNT));
}

export function generateAssetIdentity(store: WorkspaceStore, random: RandomService): AssetIdentity {
  return {
    id: store.generateUuid(),
    qrToken: generateQrToken(random),
    createdAt: store.getTimestamp(),
  };
}
