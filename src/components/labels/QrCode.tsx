import tokens from '@platemark/core/tokens.json';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii } from '@/ui/theme';

/** Leaves a quiet zone of about four modules. */
const SYMBOL_FRACTION = 0.8;

/** Dark on white in both themes, as scanners expect. `size` includes the quiet zone. */
export function QrCode({ url, size }: { url: string; size: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.quietZone, { width: size, height: size }]}>
      <QRCode value={url} size={size * SYMBOL_FRACTION} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: tokens.colors.light.surface,
  },
});
