import { splitByMatches } from '@platemark/core/search/highlight';
import { createContext, use, type ReactNode } from 'react';

export const SearchTermsContext = createContext<readonly string[]>([]);

/** Marks the search terms in `text`, which also shows whole as a tooltip. */
export function HighlightedText({ text }: { text: string | null }): ReactNode {
  const terms = use(SearchTermsContext);
  if (!text) return null;
  return (
    <span title={text}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? <mark key={index}>{segment.text}</mark> : segment.text,
      )}
    </span>
  );
}
