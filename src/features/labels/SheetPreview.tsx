import { countLabelsPerPage, type LabelPreset } from '@platemark/core/labels/presets';
import { getCellPosition } from '@platemark/core/labels/sheetLayout';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { Icon } from '@/ui/Icon';
import { createThemedStyles, radii } from '@/ui/theme';

import type { PrintSettings } from './usePrintSettings';

function getCellStyle(preset: LabelPreset, cellIndex: number): ViewStyle {
  const { left, top } = getCellPosition(preset, cellIndex);
  return {
    left: `${(100 * left) / preset.pageWidth}%`,
    top: `${(100 * top) / preset.pageHeight}%`,
    width: `${(100 * preset.labelWidth) / preset.pageWidth}%`,
    height: `${(100 * preset.labelHeight) / preset.pageHeight}%`,
  };
}

/** The first sheet. Tapping a cell is a shortcut for the start stepper, which screen readers use. */
export function SheetPreview({
  labelCount,
  settings,
}: {
  labelCount: number;
  settings: PrintSettings;
}): ReactNode {
  const styles = useStyles();
  const { preset, startIndex } = settings;
  return (
    <View aria-hidden style={[styles.page, { aspectRatio: preset.pageWidth / preset.pageHeight }]}>
      {Array.from({ length: countLabelsPerPage(preset) }, (_, index) => {
        const isPrinted = index >= startIndex && index < startIndex + labelCount;
        return (
          <Pressable
            key={index}
            tabIndex={-1}
            onPress={() => settings.setStartIndex(index)}
            style={[
              styles.cell,
              getCellStyle(preset, index),
              index < startIndex && styles.usedCell,
              isPrinted && styles.printedCell,
            ]}
          >
            {isPrinted && <Icon icon={QrCode} size={11} color="onAccent" />}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    flex: 1,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  cell: {
    position: 'absolute',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceSelected,
  },
  usedCell: { borderStyle: 'dashed', borderColor: colors.divider, backgroundColor: colors.surface },
  printedCell: { backgroundColor: colors.accent },
}));
