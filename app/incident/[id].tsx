import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { IncidentDetailScreen } from '@/features/incidents/IncidentDetailScreen';

export default function IncidentDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IncidentDetailScreen incidentId={id} />;
}
