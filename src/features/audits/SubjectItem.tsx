import { joinDetails } from '@platemark/core/format/details';
import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetThumbnail } from '@/components/photos/AssetThumbnail';
import { useObservationTexts } from '@/hooks/useObservationTexts';
import { auditStrings as strings } from '@/i18n/audits';
import { IconTile } from '@/ui/IconTile';
import { layoutStyles } from '@/ui/layout';
import { ListItem, type ListItemProps } from '@/ui/ListItem';
import { StatusBadge } from '@/ui/StatusBadge';
import { TagBadge } from '@/ui/TagBadge';
import { sizes, spacing, useIsNarrow } from '@/ui/theme';

import type { Subject } from './useSubject';

interface SubjectItemProps extends Pick<ListItemProps, 'badges' | 'iconAction' | 'onPress'> {
  subject: Subject;
}

function useSubtitle({ asset, outcome, observation, expectedNodeName }: Subject): string {
  const texts = useObservationTexts(observation);
  const seenIn = texts?.nodeName && strings.seenIn(texts.nodeName);
  switch (outcome) {
    case 'missing':
      return joinDetails(expectedNodeName, asset?.serialNumber);
    case 'found':
      return joinDetails(texts?.observer, texts?.time);
    case 'misplaced':
      return [seenIn, expectedNodeName && strings.expectedIn(expectedNodeName)]
        .filter(Boolean)
        .join('\n');
    case 'unexpected':
      return joinDetails(!asset && strings.unknownCode, seenIn ?? texts?.observer);
  }
}

/** An asset or unknown code, with where it was expected or seen. */
export function SubjectItem({ subject, badges, ...itemProps }: SubjectItemProps): ReactNode {
  const { asset, name, observation } = subject;
  const placeholderIcon = observation?.code ? ScanBarcode : Package;
  return (
    <ListItem
      leading={
        asset ? (
          <AssetThumbnail asset={asset} />
        ) : (
          <IconTile icon={placeholderIcon} size={sizes.thumbnail} />
        )
      }
      title={name}
      subtitle={useSubtitle(subject)}
      maxLineCount={4}
      badges={
        <>
          {asset && <TagBadge tag={asset.tag} />}
          {!!asset?.deletedAt && <StatusBadge label={strings.deletedAsset} />}
          {badges}
        </>
      }
      {...itemProps}
    />
  );
}

/** Buttons under a SubjectItem, aligned with its text if there is room. */
export function SubjectActions({ children }: { children: ReactNode }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={[layoutStyles.wrappingRow, styles.actions, !isNarrow && styles.indented]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  indented: { marginLeft: sizes.thumbnail + spacing.md },
});
