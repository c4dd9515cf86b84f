import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';

import { IconButton } from './IconButton';
import { layoutStyles } from './layout';
import { IsInSheetContext, type SheetContent } from './sheetContexts';
import { Text } from './Text';
import { createThemedStyles, durationsMs, radii, sizes, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useHardwareBack } from './useHardwareBack';

const ANIMATION = { duration: durationsMs.long };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetPanelProps {
  id: string;
  content: SheetContent;
  isOpen: boolean;
  isTopmost: boolean;
  onExited(id: string): void;
}

export function SheetPanel({
  id,
  content,
  isOpen,
  isTopmost,
  onExited,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - sizes.maxContentWidth) / 2);
  const sheetRef = useRef<GorhomBottomSheet>(null);
  useHardwareBack(isTopmost, content.onClose);
  // A sheet is not a native window, so the screen reader does not report that it opened.
  useAnnouncement(isTopmost ? content.title : undefined);

  useEffect(() => {
    if (isOpen) return;
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => onExited(id), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [id, isOpen, onExited]);

  return (
    <View
      role="dialog"
      aria-label={content.title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={content.onClose}
      style={[styles.layer, !isOpen && styles.closingLayer]}
    >
      <KeyboardDismissal />
      <GorhomBottomSheet
        ref={sheetRef}
        // The defaults would merge the whole sheet into one "adjustable" accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        topInset={insets.top + spacing.lg}
        snapPoints={content.isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!content.isFullHeight}
        enableContentPanningGesture={!content.isFullHeight}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        containerStyle={{ marginHorizontal: sideMargin }}
        onClose={isOpen ? content.onClose : undefined}
      >
        <IsInSheetContext value>
          <SheetBody {...content} />
        </IsInSheetContext>
      </GorhomBottomSheet>
    </View>
  );
}

/** A sibling before the sheet, so that its effect runs before an input in the sheet autofocuses. */
function KeyboardDismissal(): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

function SheetBody({ title, subtitle, onClose, isFullHeight, children }: SheetContent): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={commonStrings.close} color="textSecondary" onPress={onClose} />
    </View>
  );

  if (isFullHeight) {
    return (
      <View style={layoutStyles.fill}>
        {header}
        {children}
      </View>
    );
  }
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      {header}
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.layer}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={styles.backdrop}
      />
    </View>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', inset: 0 },
  closingLayer: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, gap: 2, paddingVertical: 11 },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter },
}));
