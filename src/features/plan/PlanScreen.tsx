import { getBillingCatalog } from '@platemark/core/api/billing';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { LoadBoundary } from '@/components/LoadBoundary';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useDependencies } from '@/hooks/useDependencies';
import { useServerQuery } from '@/hooks/useServerQuery';
import { usePermissions, useWorkspace } from '@/hooks/useWorkspace';
import { planStrings as strings } from '@/i18n/plan';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';

import { ContactOffers } from './ContactOffers';
import { PlanSummary } from './PlanSummary';
import { StoreOffers } from './StoreOffers';

export function PlanScreen(): ReactNode {
  const workspace = useWorkspace();
  const { isOwner } = usePermissions();
  return (
    <ScrollScreen header={<BackHeader />} refreshControl={<SyncRefreshControl />}>
      <ScreenTitle title={strings.title} subtitle={workspace?.name} />
      {workspace ? (
        <>
          <PlanSummary workspace={workspace} />
          {isOwner ? <OwnerSections /> : <InlineAlert message={strings.ownersOnly} />}
        </>
      ) : (
        <LoadingPlaceholder />
      )}
    </ScrollScreen>
  );
}

function OwnerSections(): ReactNode {
  const { billing } = useDependencies();
  const { data: catalog, ...loadState } = useServerQuery(getBillingCatalog);
  return (
    <>
      <RowGroup>
        <ListItem
          icon={ReceiptText}
          title={strings.history.title}
          hasChevron
          onPress={() => router.navigate('/settings/credit-history')}
        />
      </RowGroup>
      <LoadBoundary loadState={loadState}>
        {catalog && billing && <StoreOffers catalog={catalog} billing={billing} />}
        {catalog && !billing && <ContactOffers catalog={catalog} />}
      </LoadBoundary>
    </>
  );
}
