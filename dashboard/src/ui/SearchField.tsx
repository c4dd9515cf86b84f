import { Search } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import styles from './SearchField.module.css';

interface SearchFieldProps extends ComponentProps<'input'> {
  label: string;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...props }: SearchFieldProps): ReactNode {
  return (
    <div className={styles.box}>
      <Search size={18} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        spellCheck={false}
        {...props}
      />
      {trailing}
    </div>
  );
}
