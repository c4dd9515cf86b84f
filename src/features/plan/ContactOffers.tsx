import type { BillingCatalog } from '@platemark/core/api/billing';
import { getContactUrl } from '@platemark/core/billing/plans';
import type { ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { planStrings } from '@/i18n/plan';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useSnackbar } from '@/ui/useSnackbar';

import { OfferList } from './OfferList';

const strings = planStrings.contact;

/** For a build without store billing: the operator's contact replaces the prices. */
export function ContactOffers({ catalog }: { catalog: BillingCatalog }): ReactNode {
  const { linking } = useDependencies();
  const showSnackbar = useSnackbar();
  const { contact } = catalog;

  function openUrl(url: string): void {
    linking.openUrl(url).catch(() => showSnackbar({ message: strings.failed }));
  }

  return (
    <>
      <Card>
        <Text role="heading" variant="rowTitle">
          {strings.title}
        </Text>
        <Text selectable color="textSecondary">
          {strings.message(contact)}
        </Text>
        {contact !== null && (
          <Button label={strings.action} onPress={() => openUrl(getContactUrl(contact))} />
        )}
      </Card>
      <OfferList catalog={catalog} />
    </>
  );
}
