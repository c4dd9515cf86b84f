import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cameraStrings } from '@/i18n/camera';
import { photoStrings } from '@/i18n/photos';
import { Button } from '@/ui/Button';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { sizes, spacing } from '@/ui/theme';

import { AssetPhoto, type SlotPhoto } from '../photos/AssetPhoto';
import { ZoomableView } from '../photos/ZoomableView';

interface NameplateCheckProps {
  photo: SlotPhoto;
  onRetake(): void;
  onAccept(): void;
}

/** Shows a nameplate shot enlarged, while the user still stands where it can be retaken. */
export function NameplateCheck({ photo, onRetake, onAccept }: NameplateCheckProps): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      <ZoomableView>
        <AssetPhoto photo={photo} contentFit="contain" isZoomable />
      </ZoomableView>
      <View style={styles.prompt}>
        <Text variant="label" color="onOverlay">
          {cameraStrings.nameplateCheck.question}
        </Text>
        <View style={layoutStyles.wrappingRow}>
          <Button
            label={photoStrings.retake}
            icon={RotateCcw}
            variant="overlay"
            isCompact
            onPress={onRetake}
          />
          <Button
            label={cameraStrings.nameplateCheck.accept}
            icon={Check}
            variant="overlay"
            isCompact
            onPress={onAccept}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
});
