import { getCoverPhoto, PHOTO_SLOT_LABELS, sortPhotos } from '@platemark/core/assets/photos';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssetPhoto } from '@/components/photos/AssetPhoto';
import { MediaFrame, OverlayPill } from '@/components/photos/MediaFrame';
import { SlotStrip } from '@/components/photos/SlotStrip';
import { ZoomableView } from '@/components/photos/ZoomableView';
import { useAsset } from '@/hooks/useAssets';
import { photoStrings } from '@/i18n/photos';
import type { LocalPhoto } from '@/store/localRecords';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { layoutStyles } from '@/ui/layout';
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
      <EnlargedPhoto key={photo.slot} photo={photo} />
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

function EnlargedPhoto({ photo }: { photo: LocalPhoto }): ReactNode {
  const [hasLoadError, setHasLoadError] = useState(false);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={photoStrings.describePhoto(PHOTO_SLOT_LABELS[photo.slot])}
        style={layoutStyles.fill}
      >
        <ZoomableView>
          <AssetPhoto
            photo={photo}
            contentFit="contain"
            isZoomable
            onError={() => setHasLoadError(true)}
          />
        </ZoomableView>
      </View>
      {hasLoadError && (
        <View role="status" style={styles.notice}>
          <OverlayPill icon={CloudOff} variant="label" label={photoStrings.unavailable} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { padding: spacing.md },
  notice: { alignItems: 'center', paddingHorizontal: spacing.lg },
});
