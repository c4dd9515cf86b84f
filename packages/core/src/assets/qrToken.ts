export const QR_TOKEN_BYTE_COUNT = 16;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const TAG_BYTE_COUNT = 5;
const TAG_DIGIT_COUNT = 8;

/** Encodes `randomBytes` as unpadded base64url. */
export function encodeQrToken(randomBytes: Uint8Array): string {
  return btoa(String.fromCharCode(...randomBytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Returns the first 40 bits of `qrToken` in Crockford base32, such as `7K2M-9QXD`. */
export function deriveTag(qrToken: string): string {
  const bytes = atob(`${qrToken.replaceAll('-', '+').replaceAll('_', '/')}==`);
  const tagNumber = [...bytes.slice(0, TAG_BYTE_COUNT)].reduce(
    (total, byte) => total * 256 + byte.charCodeAt(0),
    0,
  );
  const digits = [...tagNumber.toString(32).padStart(TAG_DIGIT_COUNT, '0')]
    .map((digit) => CROCKFORD_ALPHABET.charAt(parseInt(digit, 32)))
    .join('');
  return `${digits.slice(0, 4)}-${digits.slice(4)}`;
}
