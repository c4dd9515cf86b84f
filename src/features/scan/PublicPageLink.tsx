import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useState, type ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { labelStrings } from '@/i18n/labels';
import { scanStrings } from '@/i18n/scan';
import { EmptyView } from '@/ui/EmptyView';

const strings = scanStrings.unknownLabel;

/** Opens `url` in the browser if the device is online on arrival, and offers a button for later. */
export function PublicPageLink({ url }: { url: string }): ReactNode {
  const { linking } = useDependencies();
  const isOnline = useIsOnline();
  const [wasOnline] = useState(isOnline);

  useEffect(() => {
    if (wasOnline) void linking.openUrl(url);
  }, [linking, url, wasOnline]);

  return (
    <EmptyView
      icon={QrCode}
      title={strings.title}
      message={isOnline ? strings.message : strings.offlineMessage}
      action={{
        label: labelStrings.openPublicPage,
        icon: ExternalLink,
        onPress: () => linking.openUrl(url),
      }}
    />
  );
}
