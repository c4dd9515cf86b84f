import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { Text } from './Text';
import { createThemedStyles, radii } from './theme';

export function Wordmark(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Image aria-hidden source={require('../../assets/icon.png')} style={styles.mark} />
      <Text variant="heading" weight={800}>
        {commonStrings.appName}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  mark: {
    width: 40,
    height: 40,
    borderRadius: radii.alert,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
