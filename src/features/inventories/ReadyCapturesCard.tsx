import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenAnalyses } from '@/hooks/useAnalyses';
import { usePermissions } from '@/hooks/useWorkspace';
import { inventoriesStrings } from '@/i18n/inventories';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createThemedStyles, spacing } from '@/ui/theme';

const strings = inventoriesStrings.ready;

export function ReadyCapturesCard(): ReactNode {
  const styles = useStyles();
  const { canEdit } = usePermissions();
  const readyAnalyses = useOpenAnalyses().openAnalyses.filter(
    ({ analysis }) => analysis.status === 'done',
  );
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

const useStyles = createThemedStyles(() => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { alignSelf: 'flex-start' },
}));
