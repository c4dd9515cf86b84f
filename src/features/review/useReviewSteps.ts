import { router } from 'expo-router';
import { useState } from 'react';

import { useOpenAnalyses } from '@/hooks/useAnalyses';
import { reviewStrings } from '@/i18n/review';
import { goBack } from '@/ui/navigation';

interface ReviewSteps {
  /** Such as "1 of 3"; undefined for a single asset. */
  positionText: string | undefined;
  hasNextAsset: boolean;
  skipAsset(): void;
  /** Opens the next ready asset, or after the last one its detail screen. */
  continueAfterSave(): void;
}

/** Steps through the ready assets in the order of To review, when `savedCount` is set. */
export function useReviewSteps(assetId: string, savedCount: number | undefined): ReviewSteps {
  const readyIds = useOpenAnalyses()
    .openAnalyses.filter(({ analysis }) => savedCount !== undefined && analysis.status === 'done')
    .map(({ asset }) => asset.id);
  // Saving removes `assetId` from `readyIds`, so its index is read once.
  const [skippedIds] = useState(
    () => new Set(readyIds.slice(0, Math.max(readyIds.indexOf(assetId), 0))),
  );
  const remainingIds = readyIds.filter((id) => id !== assetId && !skippedIds.has(id));
  const [nextId] = remainingIds;
  const position = (savedCount ?? 0) + skippedIds.size + 1;
  const total = position + remainingIds.length;

  function openNextAsset(addedCount: number): void {
    router.replace(`/asset/${nextId}/review?savedCount=${(savedCount ?? 0) + addedCount}`);
  }

  return {
    positionText: total > 1 ? reviewStrings.position(position, total) : undefined,
    hasNextAsset: nextId !== undefined,
    skipAsset: () => (nextId ? openNextAsset(0) : goBack()),
    continueAfterSave: () => (nextId ? openNextAsset(1) : router.dismissTo(`/asset/${assetId}`)),
  };
}
