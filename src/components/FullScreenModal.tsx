import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '@/ui/layout';

interface FullScreenModalProps {
  /** The accessible name. */
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers a form without unmounting it. It cannot hold a bottom sheet, which would open behind it. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactNode {
  // A native modal would also cover a screen that a link opens above its own.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={layoutStyles.fill}>{children}</GestureHandlerRootView>
    </Modal>
  );
}
