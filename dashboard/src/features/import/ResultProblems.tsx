import { listImportProblems, type Import } from '@platemark/core/api/imports';
import type { Schemas } from '@platemark/core/api/records';
import { formatNumber } from '@platemark/core/format/counts';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { commonStrings } from '../../i18n/common';
import { importStrings } from '../../i18n/import';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/Choices';
import { ErrorAlert } from '../../ui/InlineAlert';
import layout from '../../ui/layout.module.css';
import { QueryBoundary } from '../../ui/StateViews';
import text from '../../ui/text.module.css';
import { useUrlParameters } from '../../ui/useUrlParameters';
import { ProblemTable } from './ProblemTable';

const strings = importStrings.result;

type Severity = Schemas['ImportProblemSeverity'];

const SEVERITIES: Severity[] = ['rejection', 'warning'];

export function ResultProblems({ job }: { job: Import }): ReactNode {
  const [parameters, updateParameters] = useUrlParameters();
  const counts = { rejection: job.rejectedCount, warning: job.warningCount };
  const severities = SEVERITIES.filter((value) => counts[value] > 0);
  const severity = severities.find((value) => value === parameters.severity) ?? severities[0];
  if (!severity) return null;

  const options = severities.map((value) => ({
    value,
    label: strings.severities[value],
    description: formatNumber(counts[value]),
  }));

  return (
    <>
      <div className={layout.spreadRow}>
        {options.length > 1 ? (
          <SegmentedControl
            label={strings.severity}
            options={options}
            value={severity}
            onChange={(value) => updateParameters({ severity: value })}
          />
        ) : (
          <h2>
            {strings.severities[severity]}{' '}
            <span className={text.secondary}>{formatNumber(counts[severity])}</span>
          </h2>
        )}
        {severity === 'warning' && <p className={text.secondary}>{strings.warningNote}</p>}
      </div>
      <ProblemPages job={job} severity={severity} />
    </>
  );
}

function ProblemPages({ job, severity }: { job: Import; severity: Severity }): ReactNode {
  const query = useInfiniteQuery({
    // A resumed import adds problems, so the key includes its progress.
    queryKey: ['importProblems', job.id, job.processedCount, severity],
    queryFn: ({ pageParam: cursor }) => listImportProblems(apiClient, job.id, { severity, cursor }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });

  return (
    <QueryBoundary query={query}>
      {({ pages }) => (
        <>
          <ProblemTable
            label={strings.severities[severity]}
            problems={pages.flatMap(({ items }) => items)}
          />
          {query.isFetchNextPageError && <ErrorAlert error={query.error} />}
          {query.hasNextPage && (
            <Button isLoading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
              {commonStrings.showMore}
            </Button>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
