import type { ImportRowProblem } from '@platemark/core/api/imports';
import type { ReactNode } from 'react';

import { importStrings as strings } from '../../i18n/import';
import { StaticTable } from './StaticTable';
import styles from './Tables.module.css';

interface ProblemTableProps {
  label: string;
  problems: ImportRowProblem[];
}

export function ProblemTable({ label, problems }: ProblemTableProps): ReactNode {
  const headers = [strings.row, strings.column, strings.reason];
  return (
    <StaticTable label={label} headers={headers} className={styles.problems}>
      {problems.map(({ rowNumber, columnName, reason }, index) => (
        <tr key={index}>
          <td>{rowNumber}</td>
          <td>{columnName ?? strings.wholeRow}</td>
          <td>{reason}</td>
        </tr>
      ))}
    </StaticTable>
  );
}
