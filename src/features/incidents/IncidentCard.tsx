import { describeIncidentOrigin } from '@platemark/core/incidents/sources';
import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IncidentBadges } from '@/components/IncidentBadges';
import { AssetPhoto } from '@/components/photos/AssetPhoto';
import { useAsset } from '@/hooks/useAssets';
import type { LocalIncident } from '@/store/localRecords';
import { getIncidentPhoto } from '@/store/recordPhotos';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconComponent } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii, sizes, spacing, useIsLargeText } from '@/ui/theme';

import { IncidentAssetRow } from './IncidentAssetRow';

interface IncidentCardProps {
  incident: LocalIncident;
  actions: ButtonProps[];
}

export function IncidentCard({ incident, actions }: IncidentCardProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const { asset } = useAsset(incident.assetId);
  return (
    <Card style={styles.card}>
      <IncidentSummary incident={incident} />
      {asset && <IncidentAssetRow asset={asset} />}
      {actions.length > 0 && (
        <View style={[styles.actions, !isStacked && styles.row]}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="outlined"
              isCompact
              style={!isStacked && layoutStyles.fill}
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

function IncidentSummary({ incident }: { incident: LocalIncident }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const photo = getIncidentPhoto(incident);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/incident/${incident.id}`)}
      style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
    >
      <View style={layoutStyles.wrappingRow}>
        <IncidentBadges incident={incident} showsStatus={false} />
        <Text variant="caption" color="textSecondary" style={!isStacked && styles.origin}>
          {describeIncidentOrigin(incident)}
        </Text>
      </View>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={[styles.texts, !isStacked && layoutStyles.fill]}>
          <Text numberOfLines={isStacked ? 6 : 4}>{incident.description}</Text>
          <DetailLine icon={User} text={incident.reporterContact} />
          <DetailLine icon={MessageSquareText} text={incident.note} />
        </View>
        {photo && (
          <View style={styles.photo}>
            <IconTile icon={ImageIcon} size={sizes.row} />
            <AssetPhoto photo={photo} size="thumbnail" />
          </View>
        )}
      </View>
    </Pressable>
  );
}

function DetailLine({ icon, text }: { icon: IconComponent; text: string | null }): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.detailLine}>
      <Icon icon={icon} size={16} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" numberOfLines={1} style={layoutStyles.fill}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, marginBottom: spacing.md, overflow: 'hidden' },
  summary: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs },
  pressed: { backgroundColor: colors.surfaceSelected },
  origin: { marginLeft: 'auto' },
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
  texts: { gap: spacing.xs },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  photo: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: radii.thumbnail },
  actions: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
}));
