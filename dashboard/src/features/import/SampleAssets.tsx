import type { ImportPreview } from '@platemark/core/api/imports';
import type { Schemas } from '@platemark/core/api/records';
import { getCustomValue } from '@platemark/core/fields/assetFields';
import { formatFieldValue, type FormatOptions } from '@platemark/core/fields/formattedValues';
import { formatPath } from '@platemark/core/tree/paths';
import type { ReactNode } from 'react';

import { ConditionBadge } from '../../components/ConditionBadge';
import { LOCALE } from '../../data/locale';
import { useWorkspace } from '../../data/workspace';
import { importStrings as strings } from '../../i18n/import';
import { TagBadge } from '../../ui/Badges';
import { InlineAlert } from '../../ui/InlineAlert';
import text from '../../ui/text.module.css';
import type { CustomField } from './columnMapping';
import { StaticTable } from './StaticTable';
import styles from './Tables.module.css';

type SampleAsset = Schemas['ImportSampleAsset'];

interface Column {
  header: string;
  renderCell(asset: SampleAsset): ReactNode;
}

const { targets } = strings.mapping;

const STANDARD_COLUMNS: Column[] = [
  { header: strings.row, renderCell: ({ rowNumber }) => rowNumber },
  { header: targets.name, renderCell: ({ name }) => <span className={text.label}>{name}</span> },
  { header: targets.tag, renderCell: ({ tag }) => tag && <TagBadge tag={tag} /> },
  { header: targets.type, renderCell: ({ typeName }) => typeName },
  { header: targets.folder, renderCell: ({ folderPath }) => formatPath(folderPath) },
  { header: targets.location, renderCell: ({ locationName }) => locationName },
  { header: targets.brand, renderCell: ({ brand }) => brand },
  { header: targets.model, renderCell: ({ model }) => model },
  { header: targets.serialNumber, renderCell: ({ serialNumber }) => serialNumber },
  { header: targets.barcode, renderCell: ({ barcode }) => barcode },
  {
    header: targets.condition,
    renderCell: ({ condition }) => condition && <ConditionBadge condition={condition} />,
  },
  { header: targets.description, renderCell: ({ description }) => description },
];

function buildFieldColumn({ key, label, kind }: CustomField, options: FormatOptions): Column {
  return {
    header: label,
    renderCell(asset) {
      const value = getCustomValue(asset, label);
      return value !== undefined && formatFieldValue(value, { key: key ?? '', kind }, options);
    },
  };
}

export function SampleAssets({ preview }: { preview: ImportPreview }): ReactNode {
  const { sampleAssets: assets, mapping } = preview;
  const formatOptions = { locale: LOCALE, currency: useWorkspace().workspace.currency };
  if (assets.length === 0) return <InlineAlert tone="warning" message={strings.preview.noAssets} />;

  const columns = [
    ...STANDARD_COLUMNS,
    ...mapping.flatMap(({ field }) => (field ? buildFieldColumn(field, formatOptions) : [])),
  ].filter(({ renderCell }) => assets.some(renderCell));
  return (
    <StaticTable
      label={strings.preview.views.assets}
      headers={columns.map(({ header }) => header)}
      className={styles.assets}
    >
      {assets.map((asset) => (
        <tr key={asset.rowNumber}>
          {columns.map(({ renderCell }, index) => (
            <td key={index}>{renderCell(asset)}</td>
          ))}
        </tr>
      ))}
    </StaticTable>
  );
}
