import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchScreen } from '@/features/search/SearchScreen';

export default function SearchRoute(): ReactNode {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  return <SearchScreen initialQuery={query} />;
}
