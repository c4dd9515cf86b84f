import { layOutLineCrop, type Polygon } from '@platemark/core/review/geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalPhoto } from '@/store/localRecords';
import { radii } from '@/ui/theme';

import { PhotoCanvas } from './PhotoCanvas';

interface SourceCropProps {
  photo: LocalPhoto;
  polygon: Polygon;
  label: string;
}

/** The line that a value was read from, enlarged and turned level. */
export function SourceCrop({ photo, polygon, label }: SourceCropProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.crop}>
      <PhotoCanvas
        photo={photo}
        layOutPhoto={(viewport) => layOutLineCrop(polygon, photo, viewport)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { height: 52, overflow: 'hidden', borderRadius: radii.control },
});
