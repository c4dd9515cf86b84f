import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import {
  findPossibleDuplicates,
  normalizeIdentifier,
} from '@platemark/core/assets/possibleDuplicates';
import { STANDARD_FIELD_LABELS } from '@platemark/core/fields/assetFields';
import type { FieldTexts } from '@platemark/core/fields/fieldTexts';
import { FIELD_DELIMITER } from '@platemark/core/search/searchText';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useAssets } from '@/hooks/useAssets';
import { useRecord } from '@/hooks/useRecords';
import { assetFormStrings } from '@/i18n/assetForm';
import { Icon } from '@/ui/Icon';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';

interface DuplicateWarningProps {
  assetId: string;
  texts: FieldTexts;
}

/** A link to an asset with the same serial number or tag. It sits beside Save, and never blocks. */
export function DuplicateWarning({ assetId, texts }: DuplicateWarningProps): ReactNode {
  const styles = useStyles();
  const { assets } = useAssets();
  const { brand = '', serialNumber = '', tag = '' } = texts;
  const [duplicate, ...otherDuplicates] = useMemo(() => {
    // `searchText` is already normalised, so this filter avoids normalising every asset per keystroke.
    const terms = [serialNumber, tag]
      .map(normalizeIdentifier)
      .filter(Boolean)
      .map((term) => FIELD_DELIMITER + term + FIELD_DELIMITER);
    const candidates = assets.filter(({ searchText }) =>
      terms.some((term) => searchText.includes(term)),
    );
    return findPossibleDuplicates({ id: assetId, brand, serialNumber, tag }, candidates);
  }, [assetId, assets, brand, serialNumber, tag]);
  const assetType = useRecord('assetTypes', duplicate?.asset.typeId);
  const message =
    duplicate &&
    assetFormStrings.possibleDuplicate(
      getAssetDisplayName(duplicate.asset, assetType),
      STANDARD_FIELD_LABELS[duplicate.matchingKey],
      otherDuplicates.length,
    );
  useAnnouncement(message);
  if (!duplicate) return null;

  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/asset/${duplicate.asset.id}`)}
      style={({ pressed }) => [styles.warning, pressed && styles.pressed]}
    >
      <Icon icon={Copy} size={20} color="warning" />
      <Text
        variant="caption"
        weight={600}
        color="warning"
        numberOfLines={3}
        style={layoutStyles.fill}
      >
        {message}
      </Text>
      <Icon icon={ChevronRight} size={20} color="warning" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.alert,
    backgroundColor: colors.warningBackground,
  },
  pressed: { opacity: 0.7 },
}));
