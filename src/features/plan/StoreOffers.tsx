import type { BillingCatalog } from '@platemark/core/api/billing';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerQuery } from '@/hooks/useServerQuery';
import { commonStrings } from '@/i18n/common';
import { planStrings as strings } from '@/i18n/plan';
import type { Billing } from '@/services/billing';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';
import { StatusBadge } from '@/ui/StatusBadge';
import { Text } from '@/ui/Text';

import { OfferList, type BuyButtonProps } from './OfferList';
import { usePurchases } from './usePurchases';

interface StoreOffersProps {
  catalog: BillingCatalog;
  billing: Billing;
}

function listProductIds({ plans, creditPacks }: BillingCatalog): string[] {
  return [...plans, ...creditPacks].flatMap(({ productId }) => productId ?? []);
}

export function StoreOffers({ catalog, billing }: StoreOffersProps): ReactNode {
  const products = useServerQuery(
    useCallback(() => billing.listProducts(listProductIds(catalog)), [billing, catalog]),
  );
  const purchases = usePurchases(billing);

  function renderButton(productId: string, props: BuyButtonProps): ReactNode {
    if (productId === purchases.pendingProductId) {
      return (
        <View>
          <StatusBadge tone="info" icon={Clock} label={strings.pending} />
        </View>
      );
    }
    return (
      <Button
        {...props}
        isCompact
        style={styles.buyButton}
        isLoading={productId === purchases.activeProductId}
        onPress={() => purchases.buyProduct(productId)}
      />
    );
  }

  return (
    <>
      {!products.isLoading && !products.data?.length && (
        <InlineAlert
          tone="warning"
          message={strings.pricesUnavailable}
          action={{ label: commonStrings.tryAgain, onPress: products.retry }}
        />
      )}
      <OfferList catalog={catalog} products={products.data} renderButton={renderButton} />
      <Text variant="caption" color="textSecondary">
        {strings.renewalTerms}
      </Text>
      <Button
        variant="outlined"
        label={strings.restore}
        isLoading={purchases.isRestoring}
        onPress={purchases.restorePurchases}
      />
      {purchases.notice && (
        <BottomSheet isOpen title={purchases.notice.title} onClose={purchases.dismissNotice}>
          <Text color="textSecondary">{purchases.notice.message}</Text>
          <Button label={commonStrings.done} onPress={purchases.dismissNotice} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buyButton: { minWidth: 92 },
});
