import type { CreditTransaction } from '../api/billing';
import { formatNumber } from '../format/counts';

const REASON_LABELS = {
  sign_up: 'Welcome credits',
  analysis: 'Photo analysis',
  purchase: 'Credit pack',
  operator: 'From your provider',
} as const;

export function getCreditTitle({ reason, assetName }: CreditTransaction): string {
  return assetName ?? REASON_LABELS[reason];
}

/** `+250`, `−1` */
export function formatCreditAmount(amount: number): string {
  return `${amount < 0 ? '−' : '+'}${formatNumber(Math.abs(amount))}`;
}
