import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuditScanScreen } from '@/features/audits/scan/AuditScanScreen';

export default function AuditScanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AuditScanScreen auditId={id} />;
}
