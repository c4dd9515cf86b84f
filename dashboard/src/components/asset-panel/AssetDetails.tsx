import type { Asset } from '@platemark/core/api/records';
import { PHOTO_SLOT_LABELS, sortPhotos } from '@platemark/core/assets/photos';
import { listFilledFields } from '@platemark/core/fields/formattedValues';
import { formatPath } from '@platemark/core/tree/paths';
import { Ellipsis, Gauge, Globe, Pencil, QrCode, Sparkles, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { useOpenAnalysis } from '../../data/assets';
import { useWorkspace } from '../../data/workspace';
import { assetDetailStrings as strings, assetStrings } from '../../i18n/assets';
import { commonStrings } from '../../i18n/common';
import { StatusBadge, TagBadge } from '../../ui/Badges';
import { Button, ButtonLink, IconButton } from '../../ui/Button';
import { InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { Menu, MenuItem, MenuSeparator } from '../../ui/Menu';
import type { AssetAction } from '../asset-actions/AssetActionDialog';
import { ConditionBadge } from '../ConditionBadge';
import { PhotoButton } from '../photos/PhotoButton';
import styles from './AssetPanel.module.css';
import { HistorySection, IncidentsSection, LastSeenSection } from './PanelSections';

export type PanelAction = AssetAction | 'edit';

interface AssetDetailsProps {
  asset: Asset;
  onAction(action: PanelAction): void;
}

export function AssetDetails({ asset, onAction }: AssetDetailsProps): ReactNode {
  const { canEdit, findAssetType, getAssetName } = useWorkspace();
  const assetType = findAssetType(asset.typeId);
  return (
    <>
      {asset.photos.length > 0 && (
        <div className={styles.photos}>
          {sortPhotos(asset.photos).map(({ slot, storageKey }, index) => (
            <PhotoButton
              key={slot}
              storageKey={storageKey}
              size={index === 0 ? 'full' : 'thumbnail'}
              label={strings.enlargePhoto(PHOTO_SLOT_LABELS[slot])}
              title={strings.photo(PHOTO_SLOT_LABELS[slot])}
            />
          ))}
        </div>
      )}
      <div className={layout.tightStack}>
        <h2 className={styles.name}>{getAssetName(asset)}</h2>
        <div className={layout.row}>
          <TagBadge tag={asset.tag} />
          <ConditionBadge condition={asset.condition} />
          {assetType && <StatusBadge label={assetType.name} />}
          {asset.isPublic && <StatusBadge icon={Globe} label={strings.isPublic} />}
        </div>
      </div>
      {canEdit && <Actions asset={asset} onAction={onAction} />}
      {canEdit && <AnalysisNotice assetId={asset.id} />}
      <Fields asset={asset} />
      <LastSeenSection asset={asset} />
      <IncidentsSection assetId={asset.id} />
      <HistorySection asset={asset} />
    </>
  );
}

function Actions({ asset, onAction }: AssetDetailsProps): ReactNode {
  const navigate = useNavigate();
  return (
    <div className={styles.actions}>
      <Button icon={Pencil} onClick={() => onAction('edit')}>
        {commonStrings.edit}
      </Button>
      <Button onClick={() => onAction('move')}>{assetStrings.move}</Button>
      <Button icon={QrCode} onClick={() => onAction('labels')}>
        {strings.label}
      </Button>
      <Menu
        trigger={
          <IconButton variant="outlined" icon={Ellipsis} label={commonStrings.moreActions} />
        }
      >
        <MenuItem
          icon={Gauge}
          label={assetStrings.setCondition}
          onSelect={() => onAction('condition')}
        />
        <MenuItem
          icon={Sparkles}
          label={strings.reanalyze}
          onSelect={() => navigate(`/review/${asset.id}`)}
        />
        <MenuSeparator />
        <MenuItem
          icon={Trash2}
          label={strings.delete}
          isDestructive
          onSelect={() => onAction('delete')}
        />
      </Menu>
    </div>
  );
}

function AnalysisNotice({ assetId }: { assetId: string }): ReactNode {
  const { data: analysis } = useOpenAnalysis(assetId);
  if (!analysis) return null;
  const { action, ...texts } = strings.analysis[analysis.status];
  return (
    <InlineAlert
      {...texts}
      tone={analysis.status === 'failed' ? 'warning' : 'info'}
      action={<ButtonLink to={`/review/${assetId}`}>{action}</ButtonLink>}
    />
  );
}

function Fields({ asset }: { asset: Asset }): ReactNode {
  const { getFormatContext, getFullPathNames } = useWorkspace();
  const context = getFormatContext(asset.typeId);
  return (
    <dl className={styles.fields}>
      <div className={layout.fullWidth}>
        <dt>{strings.location}</dt>
        <dd>{formatPath(getFullPathNames(asset))}</dd>
      </div>
      {listFilledFields(asset, context.assetType, context).map(({ field, text }) => (
        <div key={field.id} className={field.id === 'description' ? styles.description : undefined}>
          <dt>{field.label}</dt>
          <dd>{text}</dd>
        </div>
      ))}
    </dl>
  );
}
