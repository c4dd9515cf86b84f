import { joinDetails } from '@platemark/core/format/details';
import { SITE_KIND_LABELS } from '@platemark/core/inventories/siteKinds';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { inventoryDetailStrings as strings } from '@/i18n/inventoryDetail';
import { getNodeKind, isFolder } from '@/store/commands/treeNodes';
import { ScreenTitle } from '@/ui/Header';
import { SearchField } from '@/ui/SearchField';
import { spacing } from '@/ui/theme';

import { Breadcrumb } from './Breadcrumb';
import { FilterBar } from './FilterBar';
import { OpenAuditRows } from './OpenAuditRows';
import type { Scope } from './scope';
import type { AssetList } from './useAssetList';

interface ScopeHeadingProps {
  scope: Scope;
  list: AssetList;
  /** False when a section heading follows, which brings its own spacing. */
  isAboveRows: boolean;
}

function getSubtitle({ inventory, node }: Scope): string | undefined {
  if (!node) {
    return joinDetails(inventory.clientLabel, SITE_KIND_LABELS[inventory.siteKind]);
  }
  return isFolder(node) ? undefined : (node.note ?? undefined);
}

export function ScopeHeading({ scope, list, isAboveRows }: ScopeHeadingProps): ReactNode {
  const { inventory, node } = scope;
  return (
    <View style={[styles.heading, isAboveRows && styles.aboveRows]}>
      <View>
        {node && <Breadcrumb scope={scope} nodeId={node.id} />}
        <ScreenTitle title={(node ?? inventory).name} subtitle={getSubtitle(scope)} />
      </View>
      <OpenAuditRows scope={scope} />
      <SearchField
        placeholder={strings[node ? getNodeKind(node) : 'inventory'].search}
        value={list.query}
        onChangeText={list.setQuery}
      />
      {list.scopeAssets.length > 0 && <FilterBar list={list} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  aboveRows: { paddingBottom: spacing.md },
});
