import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { createThemedStyles, radii, sizes } from './theme';

interface IconTileProps {
  icon: IconComponent;
  size?: number;
}

/** An icon in a bordered square, in the position of a row's thumbnail. */
export function IconTile({ icon, size = sizes.touchTarget }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon icon={icon} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
}));
