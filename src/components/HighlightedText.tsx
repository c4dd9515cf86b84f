import { splitByMatches } from '@platemark/core/search/highlight';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/ui/theme';

interface HighlightedTextProps {
  text: string;
  /** The result of `parseSearchTerms`. */
  terms: readonly string[];
  /** Inverts the highlight, for text that already has the accent as its background. */
  isOnAccent?: boolean;
}

/** Inline text with its search matches marked. It inherits the style of the enclosing Text. */
export function HighlightedText({ text, terms, isOnAccent }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={isOnAccent ? styles.invertedMatch : styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.onAccent, backgroundColor: colors.accent },
  invertedMatch: { color: colors.accent, backgroundColor: colors.onAccent },
}));
