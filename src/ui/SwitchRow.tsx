import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListItem, type ListItemProps } from './ListItem';
import { createThemedStyles, radii } from './theme';

interface SwitchRowProps extends ListItemProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which is easier to hit in gloves than the track alone. */
export function SwitchRow({ isOn, onChange, ...itemProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListItem
      role="switch"
      aria-checked={isOn}
      maxLineCount={0}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...itemProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
