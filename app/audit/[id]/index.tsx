import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuditScreen } from '@/features/audits/detail/AuditScreen';

export default function AuditRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AuditScreen auditId={id} />;
}
