import type { ImportPreview } from '@platemark/core/api/imports';
import { formatNumber } from '@platemark/core/format/counts';
import { Rows3 } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { importStrings } from '../../i18n/import';
import { SegmentedControl } from '../../ui/Choices';
import type { Option } from '../../ui/FormFields';
import { InlineAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { EmptyView } from '../../ui/StateViews';
import text from '../../ui/text.module.css';
import { MappingTable } from './MappingTable';
import { ProblemTable } from './ProblemTable';
import { SampleAssets } from './SampleAssets';
import type { ImportDraft } from './useImportDraft';

const strings = importStrings.preview;

type View = keyof typeof strings.views;

export function PreviewViews({ draft }: { draft: ImportDraft }): ReactNode {
  const [view, setView] = useState<View>('columns');
  const { rowCount, columns, invalidRowCount } = draft.preview;
  if (rowCount === 0) return <EmptyView icon={Rows3} {...strings.noRows} />;

  const hasTagColumn = draft.mapping.some(({ target }) => target === 'tag');
  const options: Option<View>[] = [
    { value: 'columns', label: strings.views.columns, description: formatNumber(columns.length) },
    { value: 'assets', label: strings.views.assets },
    {
      value: 'problems',
      label: strings.views.problems,
      description: formatNumber(invalidRowCount),
    },
  ];
  return (
    <>
      <div className={layout.spreadRow}>
        <SegmentedControl<View>
          label={strings.view}
          options={options}
          value={view}
          onChange={setView}
        />
        {!hasTagColumn && <p className={text.secondary}>{strings.noTagColumn}</p>}
      </div>
      {view === 'columns' && <MappingTable draft={draft} />}
      {view === 'assets' && <SampleAssets preview={draft.preview} />}
      {view === 'problems' && <InvalidRows preview={draft.preview} />}
    </>
  );
}

function InvalidRows({ preview }: { preview: ImportPreview }): ReactNode {
  const { invalidRows, invalidRowCount } = preview;
  if (invalidRowCount === 0) return <InlineAlert tone="success" message={strings.noProblems} />;
  return (
    <>
      <ProblemTable label={strings.views.problems} problems={invalidRows} />
      {invalidRowCount > invalidRows.length && (
        <p className={text.secondary}>{strings.firstProblems(invalidRows.length)}</p>
      )}
    </>
  );
}
