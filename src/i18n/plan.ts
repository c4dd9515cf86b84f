import { formatCount, formatNumber } from '@platemark/core/format/counts';

export const planStrings = {
  title: 'Plan and credits',
  planName: (label: string): string => `${label} plan`,
  activeUntil: (date: string): string => `Active until ${date}`,
  ended: {
    title: (date: string): string => `Your plan ended on ${date}`,
    message: 'Nothing was deleted. Upgrade to add inventories and to let your members back in.',
  },
  inventories: 'Inventories',
  usage: (count: number, limit: number): string =>
    `${formatNumber(count)} of ${formatNumber(limit)} used`,
  credits: 'Credits',
  creditCount: (count: number): string => formatCount(count, 'credit'),
  creditRule: 'One for each analysed asset. A failed analysis is free.',
  ownersOnly: 'Only an owner of the workspace can buy credits or change the plan.',
  getCredits: 'Get credits',
  packs: 'Credit packs',
  plans: 'Plans',
  currentPlan: 'Current plan',
  monthlyPrice: (price: string): string => `${price} a month`,
  buy: (name: string, price: string): string => `Buy ${name} for ${price}`,
  upgrade: 'Upgrade',
  upgradeTo: (name: string): string => `Upgrade to ${name}`,
  pending: 'Pending',
  renewalTerms: 'A plan renews each month until you cancel it in your store account.',
  restore: 'Restore purchases',
  pricesUnavailable: 'The store’s prices couldn’t be loaded.',
  contact: {
    title: 'Need credits or a larger plan?',
    message: (contact: string | null): string =>
      contact
        ? `Your provider can add them to your workspace: ${contact}`
        : 'The person who runs your Platemark server can add them to your workspace.',
    action: 'Contact provider',
    failed: 'This phone has no app that opens the address.',
  },
  granted: 'Purchase complete.',
  cancelled: 'Purchase cancelled. You weren’t charged.',
  restored: 'Your purchases are restored.',
  nothingToRestore: 'This workspace has no purchases to restore.',
  notices: {
    pending: {
      title: 'Purchase pending',
      message:
        'The store is waiting for your payment or an approval. Platemark adds the purchase once it is confirmed.',
    },
    failed: {
      title: 'The purchase failed',
      message: 'The store couldn’t complete it. Check your payment method and try again.',
    },
    undelivered: {
      title: 'Paid, but not added yet',
      message:
        'Your purchase is safe with the store. Platemark tries again when you next open it, or you can tap Restore purchases.',
    },
    rejected: {
      title: 'The purchase couldn’t be confirmed',
      message:
        'It has expired, or it belongs to another workspace. If you were charged, contact your provider.',
    },
    restoreFailed: {
      title: 'Purchases couldn’t be restored',
      message: 'Check your connection and that you are signed in to the store, then try again.',
    },
  },
  history: {
    title: 'Credit history',
    balance: (count: number): string => `${formatNumber(count)} left`,
    showMore: 'Show earlier',
  },
} as const;
