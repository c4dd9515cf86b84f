import { describeError } from '@platemark/core/errors/describeError';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { assetDetailStrings } from '@/i18n/assetDetail';
import { commonStrings } from '@/i18n/common';
import { InlineAlert } from '@/ui/InlineAlert';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';

import type { History } from './useHistory';

const strings = assetDetailStrings.history;

/** Says why entries are missing, if any are. */
export function HistoryStatus({ history }: { history: History }): ReactNode {
  switch (history.status) {
    case 'complete':
      return null;
    case 'loading':
      return history.items.length === 0 && <LoadingPlaceholder rowCount={1} />;
    case 'offline':
      return <InlineAlert tone="neutral" icon={CloudOff} message={strings.offline} />;
    case 'failed':
      return (
        <InlineAlert
          tone="neutral"
          title={strings.loadFailed}
          message={describeError(history.error).message}
          action={{ label: commonStrings.tryAgain, onPress: history.retry }}
        />
      );
  }
}
