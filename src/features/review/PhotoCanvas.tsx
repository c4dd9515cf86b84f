import {
  getLineRect,
  padRect,
  type Polygon,
  type RotatedRect,
  type Size,
} from '@platemark/core/review/geometry';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { AssetPhoto } from '@/components/photos/AssetPhoto';
import { useMeasuredSize } from '@/components/photos/useMeasuredSize';
import type { LocalPhoto } from '@/store/localRecords';
import { createThemedStyles, radii } from '@/ui/theme';

/** Keeps the border off the characters. */
const BOX_PADDING = 2;

export interface PhotoBox {
  polygon: Polygon;
  isDoubtful?: boolean;
  onPress?(): void;
}

interface PhotoCanvasProps {
  photo: LocalPhoto;
  /** Returns where the photo lies in a viewport of the given size. */
  layOutPhoto(viewport: Size): RotatedRect;
  boxes?: readonly PhotoBox[];
}

function getRectStyle({ rotation, ...frame }: RotatedRect): ViewStyle {
  return { position: 'absolute', ...frame, transform: [{ rotate: `${rotation.toFixed(4)}rad` }] };
}

/** Fills its parent with a part of a photo, and draws boxes around lines of its text. */
export function PhotoCanvas({ photo, layOutPhoto, boxes = [] }: PhotoCanvasProps): ReactNode {
  const styles = useStyles();
  const [viewport, onLayout] = useMeasuredSize();
  const photoRect = layOutPhoto(viewport);

  function renderBox({ polygon, isDoubtful, onPress }: PhotoBox, index: number): ReactNode {
    const rect = padRect(getLineRect(polygon, photoRect), onPress ? 0 : BOX_PADDING);
    return (
      <Pressable
        key={index}
        tabIndex={-1}
        disabled={!onPress}
        onPress={onPress}
        style={({ pressed }) => [
          getRectStyle(rect),
          styles.box,
          onPress && styles.thinBox,
          isDoubtful && styles.doubtfulBox,
          pressed && styles.pressedBox,
        ]}
      />
    );
  }

  return (
    <View aria-hidden onLayout={onLayout} style={styles.viewport}>
      <View style={getRectStyle(photoRect)}>
        <AssetPhoto photo={photo} contentFit="fill" isZoomable />
        {boxes.map(renderBox)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  box: {
    borderRadius: radii.tag,
    borderWidth: 2,
    borderColor: colors.accent,
    // The dark outline keeps the box visible on a bright plate.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.backdrop,
  },
  // A plate may have a hundred selectable lines, which thick borders would hide.
  thinBox: { borderWidth: 1, outlineWidth: 0.5 },
  doubtfulBox: { zIndex: 1, borderColor: colors.warningHighlight },
  pressedBox: { backgroundColor: colors.accent, opacity: 0.6 },
}));
