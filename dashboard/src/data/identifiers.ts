import type { AssetIdentity } from '@platemark/core/assets/newAsset';
import { encodeQrToken, QR_TOKEN_BYTE_COUNT } from '@platemark/core/assets/qrToken';

function generateBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

/** Returns a version 4 UUID. `crypto.randomUUID` is missing on a plain HTTP address in a LAN. */
export function generateUuid(): string {
  const digits = Array.from(generateBytes(30), (byte) => (byte % 16).toString(16)).join('');
  return digits.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

export function generateAssetIdentity(): AssetIdentity {
  return {
    id: generateUuid(),
    qrToken: encodeQrToken(generateBytes(QR_TOKEN_BYTE_COUNT)),
    createdAt: new Date().toISOString(),
  };
}
