import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuditReportScreen } from '@/features/audits/AuditReportScreen';

export default function AuditReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AuditReportScreen auditId={id} />;
}
