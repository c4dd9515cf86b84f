import type { ReactNode } from 'react';

import { TrashScreen } from '@/features/trash/TrashScreen';

export default function TrashRoute(): ReactNode {
  return <TrashScreen />;
}
