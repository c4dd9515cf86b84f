import { LIMITS } from '@platemark/core/fields/limits';
import { X } from 'lucide-react';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { useMatch, useNavigate } from 'react-router';

import { commonStrings } from '../../i18n/common';
import { navigationStrings as strings } from '../../i18n/navigation';
import { IconButton } from '../../ui/Button';
import { KeyHint } from '../../ui/KeyHint';
import { SearchField } from '../../ui/SearchField';
import { useShortcut } from '../../ui/useShortcut';
import { buildUrl, useUrlParameters } from '../../ui/useUrlParameters';

const DEBOUNCE_DELAY_MS = 100;

/** Narrows the asset list that is open. From any other page it searches all inventories. */
export function AssetSearch(): ReactNode {
  const navigate = useNavigate();
  const inputRef = useRef<HTMLInputElement>(null);
  const [pageParameters] = useUrlParameters();
  const listParameters = useMatch('/assets') ? pageParameters : {};
  const urlQuery = listParameters.query ?? '';
  const [typedQuery, setTypedQuery] = useState<string>();
  if (typedQuery === urlQuery) setTypedQuery(undefined);
  const query = typedQuery ?? urlQuery;

  const showResults = useEffectEvent(() => {
    const url = buildUrl('/assets', { ...listParameters, query, assetId: null });
    void navigate(url, { replace: urlQuery !== '', flushSync: true });
  });
  useEffect(() => {
    if (typedQuery === undefined) return;
    const timer = setTimeout(() => showResults(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  useShortcut('/', () => {
    inputRef.current?.focus();
    inputRef.current?.select();
  });

  function clearQuery(): void {
    setTypedQuery('');
    inputRef.current?.focus();
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.key === 'Escape' && query === '') event.currentTarget.blur();
    if (event.key === 'ArrowDown' && !event.nativeEvent.isComposing) {
      event.preventDefault();
      document.querySelector<HTMLElement>('main tbody a')?.focus();
    }
  }

  return (
    <SearchField
      ref={inputRef}
      label={strings.search}
      placeholder={strings.searchPlaceholder}
      aria-keyshortcuts="/"
      maxLength={LIMITS.shortText}
      value={query}
      onChange={(event) => setTypedQuery(event.target.value)}
      onKeyDown={handleKeyDown}
      trailing={
        query ? (
          <IconButton icon={X} label={commonStrings.clearSearch} onClick={clearQuery} />
        ) : (
          <KeyHint keyName="/" />
        )
      }
    />
  );
}
