import { formatNumber } from './counts';

/** `48 kB`, `1.2 MB` */
export function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return kilobyteCount < 1000
    ? `${kilobyteCount} kB`
    : `${formatNumber(Math.round(kilobyteCount / 100) / 10)} MB`;
}
