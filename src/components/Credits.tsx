import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useAvailableCredits } from '@/hooks/useAnalyses';
import { usePermissions } from '@/hooks/useWorkspace';
import { captureStrings } from '@/i18n/capture';
import { planStrings } from '@/i18n/plan';
import { InlineAlert } from '@/ui/InlineAlert';
import { StatusBadge } from '@/ui/StatusBadge';

/** The balance less the analyses that are queued or running. */
export function CreditsBadge(): ReactNode {
  const creditCount = useAvailableCredits();
  return (
    <StatusBadge
      icon={Sparkles}
      label={captureStrings.credits(creditCount)}
      tone={creditCount > 0 ? 'neutral' : 'warning'}
    />
  );
}

/** Renders nothing while a credit is available. */
export function NoCreditsAlert(): ReactNode {
  const { isOwner } = usePermissions();
  if (useAvailableCredits() > 0) return null;
  return (
    <InlineAlert
      tone="warning"
      icon={Sparkles}
      {...captureStrings.noCredits}
      action={{
        label: isOwner ? planStrings.getCredits : planStrings.title,
        onPress: () => router.push('/settings/plan'),
      }}
    />
  );
}
