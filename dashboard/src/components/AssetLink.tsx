import type { Asset } from '@platemark/core/api/records';
import { formatPath } from '@platemark/core/tree/paths';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { useWorkspace } from '../data/workspace';
import text from '../ui/text.module.css';
import styles from './AssetLink.module.css';
import { AssetThumbnail } from './photos/AssetThumbnail';

interface AssetLinkProps {
  asset: Asset;
  to: string;
  isCurrent: boolean;
}

/** An asset's thumbnail, name and location. */
export function AssetLink({ asset, to, isCurrent }: AssetLinkProps): ReactNode {
  const { getAssetName, getFullPathNames } = useWorkspace();
  return (
    <Link to={to} aria-current={isCurrent} className={styles.link}>
      <AssetThumbnail asset={asset} />
      <span className={styles.texts}>
        <span className={text.label}>{getAssetName(asset)}</span>
        <span className={text.caption}>{formatPath(getFullPathNames(asset))}</span>
      </span>
    </Link>
  );
}
