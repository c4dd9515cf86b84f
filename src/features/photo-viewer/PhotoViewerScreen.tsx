import { getCoverPhoto, PHOTO_SLOT_LABELS, sortPhotos } from '@platemark/core/assets/photos';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EnlargedPhoto } from '@/components/photos/EnlargedPhoto';
import { MediaFrame } from '@/components/photos/MediaFrame';
import { SlotStrip } from '@/components/photos/SlotStrip';
import { useAsset } from '@/hooks/useAssets';
import { photoStrings } from '@/i18n/photos';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { spacing } from '@/ui/theme';

interface PhotoViewerScreenProps {
  assetId: string;
  initialSlot: string | undefined;
}

export function PhotoViewerScreen({ assetId, initialSlot }: PhotoViewerScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { asset, isLoading } = useAsset(assetId);
  const [selectedSlot, setSelectedSlot] = useState(initialSlot);
  const photos = sortPhotos(asset?.photos ?? []);
  const photo = photos.find(({ slot }) => slot === selectedSlot) ?? getCoverPhoto(photos);

  if (!photo) {
    return (
      <ScrollScreen header={<ModalHeader />}>
        {!isLoading && (
          <EmptyView
            icon={ImageOff}
            title={photoStrings.missingTitle}
            message={photoStrings.missingMessage}
          />
        )}
      </ScrollScreen>
    );
  }

  return (
    <MediaFrame title={PHOTO_SLOT_LABELS[photo.slot]} onClose={goBack}>
      <EnlargedPhoto
        key={photo.slot}
        photo={photo}
        label={photoStrings.describePhoto(PHOTO_SLOT_LABELS[photo.slot])}
      />
      <View style={[styles.strip, { marginBottom: insets.bottom }]}>
        {photos.length > 1 && (
          <SlotStrip
            slots={photos.map(({ slot }) => slot)}
            photos={photos}
            selectedSlot={photo.slot}
            onSelect={setSelectedSlot}
          />
        )}
      </View>
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  strip: { padding: spacing.md },
});
