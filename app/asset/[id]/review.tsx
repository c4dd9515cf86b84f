import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewScreen } from '@/features/review/ReviewScreen';

export default function ReviewRoute(): ReactNode {
  const { id, savedCount } = useLocalSearchParams<{ id: string; savedCount?: string }>();
  return <ReviewScreen assetId={id} savedCount={savedCount ? Number(savedCount) : undefined} />;
}
