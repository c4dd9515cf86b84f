import type { ErrorText } from '@platemark/core/errors/errorTexts';
import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { planStrings as strings } from '@/i18n/plan';
import type { Billing } from '@/services/billing';
import { useSnackbar } from '@/ui/useSnackbar';

import { deliverPurchase, purchaseProduct } from './purchaseFlow';

interface Purchases {
  buyProduct(productId: string): void;
  restorePurchases(): void;
  /** The product whose purchase is in progress. */
  activeProductId: string | undefined;
  /** The product whose payment the store awaits, until the plan or the balance changes. */
  pendingProductId: string | undefined;
  isRestoring: boolean;
  /** An outcome that needs more than a snackbar. */
  notice: ErrorText | undefined;
  dismissNotice(): void;
}

export function usePurchases(billing: Billing): Purchases {
  const workspace = useOpenWorkspace();
  const workspaceVersion = useWorkspace()?.version;
  const showSnackbar = useSnackbar();
  const [activeProductId, setActiveProductId] = useState<string>();
  const [pending, setPending] = useState<{ productId: string; workspaceVersion?: number }>();
  const [notice, setNotice] = useState<ErrorText>();

  const purchase = useAsyncAction(async (productId: string) => {
    setActiveProductId(productId);
    const outcome = await purchaseProduct(workspace, billing, productId);
    setActiveProductId(undefined);
    if (outcome === 'pending') setPending({ productId, workspaceVersion });
    if (outcome === 'granted' || outcome === 'cancelled') {
      showSnackbar({ message: strings[outcome] });
    } else {
      setNotice(strings.notices[outcome]);
    }
  });

  async function restorePurchases(): Promise<void> {
    const purchases = await billing.restorePurchases();
    const outcomes = await Promise.all(purchases.map((each) => deliverPurchase(workspace, each)));
    const openOutcome = outcomes.find((each) => each === 'undelivered' || each === 'pending');
    if (openOutcome) {
      setNotice(strings.notices[openOutcome]);
    } else {
      showSnackbar({
        message: outcomes.includes('granted') ? strings.restored : strings.nothingToRestore,
      });
    }
  }

  const restoration = useAsyncAction(() =>
    restorePurchases().catch(() => setNotice(strings.notices.restoreFailed)),
  );

  return {
    buyProduct: purchase.run,
    restorePurchases: restoration.run,
    activeProductId,
    pendingProductId:
      pending?.workspaceVersion === workspaceVersion ? pending?.productId : undefined,
    isRestoring: restoration.isPending,
    notice,
    dismissNotice: () => setNotice(undefined),
  };
}
