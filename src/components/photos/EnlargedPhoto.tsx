import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { photoStrings } from '@/i18n/photos';
import type { PhotoReference } from '@/store/localRecords';
import { layoutStyles } from '@/ui/layout';
import { spacing } from '@/ui/theme';

import { AssetPhoto } from './AssetPhoto';
import { OverlayPill } from './MediaFrame';
import { ZoomableView } from './ZoomableView';

/** A zoomable photo that fills a MediaFrame. `label` is its accessible name. */
export function EnlargedPhoto({
  photo,
  label,
}: {
  photo: PhotoReference;
  label: string;
}): ReactNode {
  const [hasLoadError, setHasLoadError] = useState(false);
  return (
    <>
      <View accessible role="img" aria-label={label} style={layoutStyles.fill}>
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
  notice: { alignItems: 'center', paddingHorizontal: spacing.lg },
});
