import type { ReactNode } from 'react';

import { joinClassNames } from '../../ui/classNames';
import table from '../../ui/table.module.css';
import styles from './Tables.module.css';

interface StaticTableProps {
  label: string;
  headers: ReactNode[];
  className?: string;
  /** The body's rows. */
  children: ReactNode;
}

/** A table that grows with its rows. It takes the focus so that the keyboard can scroll it sideways. */
export function StaticTable({ label, headers, className, children }: StaticTableProps): ReactNode {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className={joinClassNames(table.frame, styles.frame)}
    >
      <table aria-label={label} className={joinClassNames(table.table, className)}>
        <thead>
          <tr>
            {headers.map((header, index) => (
              <th key={index} scope="col">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
