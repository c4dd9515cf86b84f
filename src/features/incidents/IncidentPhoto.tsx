import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenModal } from '@/components/FullScreenModal';
import { EnlargedPhoto } from '@/components/photos/EnlargedPhoto';
import { MediaFrame } from '@/components/photos/MediaFrame';
import { PhotoTile } from '@/components/photos/PhotoMosaic';
import { incidentStrings as strings } from '@/i18n/incidents';
import type { PhotoReference } from '@/store/localRecords';
import { spacing } from '@/ui/theme';

/** A tile that opens the photo full screen. */
export function IncidentPhoto({ photo }: { photo: PhotoReference }): ReactNode {
  const insets = useSafeAreaInsets();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const closeViewer = (): void => setIsEnlarged(false);
  return (
    <View style={styles.tile}>
      <PhotoTile photo={photo} label={strings.viewPhoto} onPress={() => setIsEnlarged(true)} />
      {isEnlarged && (
        <FullScreenModal label={strings.photo} onClose={closeViewer}>
          <MediaFrame title={strings.photo} onClose={closeViewer}>
            <EnlargedPhoto photo={photo} label={strings.photo} />
            <View style={{ height: insets.bottom + spacing.xl }} />
          </MediaFrame>
        </FullScreenModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1.6 },
});
