import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportIncidentScreen } from '@/features/incidents/ReportIncidentScreen';

export default function ReportIncidentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportIncidentScreen assetId={id} />;
}
