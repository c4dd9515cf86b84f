import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layoutStyles, useListContentStyle } from './layout';
import { Screen, type ScreenProps } from './Screen';
import { ScrollIntoViewContext } from './scrollIntoView';
import { spacing, useIsLargeText } from './theme';

interface ScrollScreenProps extends ScreenProps {
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** A form or detail screen: children are spaced evenly, and a focused input clears the keyboard. */
export function ScrollScreen({
  header,
  footer,
  refreshControl,
  children,
}: ScrollScreenProps): ReactNode {
  const contentStyle = useListContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = useIsLargeText() ? 0 : footerHeight;
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);

  function scrollIntoView(view: View): void {
    const viewport = viewportRef.current?.getBoundingClientRect();
    const content = contentRef.current?.getBoundingClientRect();
    const viewBottom = view.getBoundingClientRect().bottom + spacing.lg;
    if (viewport && content && viewBottom > viewport.bottom) {
      scrollViewRef.current?.scrollTo({ y: viewBottom - content.top - viewport.height });
    }
  }

  return (
    <Screen
      header={header}
      footer={
        footer && (
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        )
      }
    >
      <View ref={viewportRef} style={layoutStyles.fill}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={heightAboveKeyboard + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={contentStyle}
        >
          <View ref={contentRef} style={styles.content}>
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
