import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/photos/AssetThumbnail';
import { useOpenAnalyses } from '@/hooks/useAnalyses';
import { usePermissions } from '@/hooks/useWorkspace';
import { inventoriesStrings } from '@/i18n/inventories';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii, spacing, useIsNarrow } from '@/ui/theme';

const strings = inventoriesStrings.ready;

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 40;

export function ReadyCapturesCard(): ReactNode {
  const styles = useStyles();
  const { canEdit } = usePermissions();
  const readyAnalyses = useOpenAnalyses().openAnalyses.filter(
    ({ analysis }) => analysis.status === 'done',
  );
  const previewedAnalyses = useIsNarrow() ? [] : readyAnalyses.slice(0, THUMBNAIL_COUNT);
  if (!canEdit || readyAnalyses.length === 0) return null;

  return (
    <Card>
      <View style={styles.summary}>
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="rowTitle">
            {strings.title(readyAnalyses.length)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {strings.message(readyAnalyses.length)}
          </Text>
        </View>
        <View style={styles.thumbnails}>
          {previewedAnalyses.map(({ asset }) => (
            <View key={asset.id} style={styles.thumbnail}>
              <AssetThumbnail asset={asset} size={THUMBNAIL_SIZE} />
            </View>
          ))}
        </View>
      </View>
      <Button
        variant="outlined"
        isCompact
        label={strings.action}
        onPress={() => router.navigate('/to-review')}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  thumbnails: { flexDirection: 'row', paddingLeft: spacing.md },
  thumbnail: {
    marginLeft: -spacing.md,
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  button: { alignSelf: 'flex-start' },
}));
