import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { NoCreditsAlert } from '@/components/Credits';
import { useAvailableCredits } from '@/hooks/useAnalyses';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { toReviewStrings as strings } from '@/i18n/toReview';
import { requestAnalyses } from '@/store/commands/analyses';
import type { LocalAsset } from '@/store/localRecords';
import { ActionBar } from '@/ui/ActionBar';
import { InlineAlert } from '@/ui/InlineAlert';

interface QueueActionsProps {
  selectedAssets: readonly LocalAsset[];
  readyCount: number;
  onAnalysesRequested(): void;
  onReview(): void;
}

/** Analyses the selection, or without one starts reviewing. */
export function QueueActions({
  selectedAssets,
  readyCount,
  onAnalysesRequested,
  onReview,
}: QueueActionsProps): ReactNode {
  const store = useWorkspaceStore();
  const creditCount = useAvailableCredits();
  const request = useAsyncAction(async () => {
    await requestAnalyses(store, selectedAssets);
    onAnalysesRequested();
  });

  if (selectedAssets.length === 0) {
    return (
      <ActionBar
        primary={{ label: strings.reviewAll(readyCount), icon: ListChecks, onPress: onReview }}
      />
    );
  }
  return (
    <ActionBar
      primary={{
        label: strings.analyzeSelected(selectedAssets.length),
        icon: Sparkles,
        isLoading: request.isPending,
        onPress: request.run,
      }}
      disabledReason={
        selectedAssets.length > creditCount ? strings.tooFewCredits(creditCount) : undefined
      }
    >
      <NoCreditsAlert />
      <InlineAlert tone="danger" message={request.errorMessage} />
    </ActionBar>
  );
}
