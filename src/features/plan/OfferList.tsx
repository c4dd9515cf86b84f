import type { BillingCatalog } from '@platemark/core/api/billing';
import { describePlan, PLAN_LABELS } from '@platemark/core/billing/plans';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useWorkspace } from '@/hooks/useWorkspace';
import { planStrings as strings } from '@/i18n/plan';
import type { StoreProduct } from '@/services/billing';
import type { ButtonProps } from '@/ui/Button';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { StatusBadge } from '@/ui/StatusBadge';
import { Text } from '@/ui/Text';

export type BuyButtonProps = Pick<ButtonProps, 'label' | 'aria-label' | 'variant'>;

interface OfferListProps {
  catalog: BillingCatalog;
  /** An offer that is not among these has no price and no button. */
  products?: StoreProduct[];
  renderButton?(productId: string, props: BuyButtonProps): ReactNode;
}

export function OfferList(props: OfferListProps): ReactNode {
  return (
    <>
      <SectionHeading title={strings.packs} />
      <PackRows {...props} />
      <SectionHeading title={strings.plans} />
      <PlanRows {...props} />
    </>
  );
}

function PackRows({ catalog, products, renderButton }: OfferListProps): ReactNode {
  return (
    <RowGroup>
      {catalog.creditPacks.map(({ productId, creditCount }) => {
        const name = strings.creditCount(creditCount);
        const product = products?.find(({ id }) => id === productId);
        const action =
          product &&
          renderButton?.(productId, {
            label: product.price,
            'aria-label': strings.buy(name, product.price),
            variant: 'outlined',
          });
        return <ListItem key={productId} icon={Sparkles} title={name} action={action} />;
      })}
    </RowGroup>
  );
}

function PlanRows({ catalog, products, renderButton }: OfferListProps): ReactNode {
  const currentPlan = useWorkspace()?.plan;
  const currentIndex = catalog.plans.findIndex(({ plan }) => plan === currentPlan);
  const currentBadge = <StatusBadge tone="success" icon={Check} label={strings.currentPlan} />;
  return (
    <RowGroup>
      {catalog.plans.map((offer, index) => {
        const name = PLAN_LABELS[offer.plan];
        const product = products?.find(({ id }) => id === offer.productId);
        const buttonProps = { label: strings.upgrade, 'aria-label': strings.upgradeTo(name) };
        return (
          <ListItem
            key={offer.plan}
            title={name}
            titleAccessory={index === currentIndex && currentBadge}
            subtitle={describePlan(offer)}
            badges={product && <Text variant="label">{strings.monthlyPrice(product.price)}</Text>}
            action={product && index > currentIndex && renderButton?.(product.id, buttonProps)}
          />
        );
      })}
    </RowGroup>
  );
}
