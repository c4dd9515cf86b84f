import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { authStrings } from '@/i18n/auth';
import { Button } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Gives the e-mail time to arrive, because the server sends only five codes in 15 minutes. */
const RESEND_DELAY_SECONDS = 30;

export function ResendControl({ onResend }: { onResend(): Promise<void> }): ReactNode {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;
  const resend = useAsyncAction(async () => {
    await onResend();
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  });

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (isWaiting) {
    return (
      <Text variant="secondary" color="textSecondary">
        {authStrings.code.resendIn(remainingSeconds)}
      </Text>
    );
  }
  return (
    <>
      <InlineAlert tone="danger" message={resend.errorMessage} />
      <View style={layoutStyles.wrappingRow}>
        <Button
          variant="outlined"
          label={authStrings.code.resend}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
      </View>
    </>
  );
}
