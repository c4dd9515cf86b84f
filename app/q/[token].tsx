import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LabelLinkScreen } from '@/features/scan/LabelLinkScreen';

export default function LabelLinkRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <LabelLinkScreen token={token} />;
}
