import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from './layout';
import { Snackbar } from './Snackbar';
import { FontScaleLimit } from './Text';
import { createThemedStyles, useIsLargeText } from './theme';

export interface ScreenProps {
  /** A TabHeader, BackHeader or ModalHeader. */
  header?: ReactNode;
  /** An ActionBar. It stays above the keyboard, unless large text makes it too tall for that. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of a screen whose content scrolls by itself, such as a list. It adds no gutters. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  // The keyboard covers the home indicator, so its inset is not needed above the keyboard.
  const keyboardOffset = { opened: insets.bottom };

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={layoutStyles.column}>
        <FontScaleLimit>{header}</FontScaleLimit>
      </View>
      <View style={[layoutStyles.column, layoutStyles.fill]}>
        {children}
        {isFocused && (
          <KeyboardStickyView
            offset={keyboardOffset}
            style={[styles.snackbarArea, { bottom: footer ? 0 : insets.bottom }]}
          >
            <FontScaleLimit>
              <Snackbar />
            </FontScaleLimit>
          </KeyboardStickyView>
        )}
      </View>
      <KeyboardStickyView enabled={!isLargeText} offset={keyboardOffset}>
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  snackbarArea: { position: 'absolute', left: 0, right: 0 },
}));
