import { splitByConfidence } from '@platemark/core/review/textSegments';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/ui/theme';

interface MarkedTextProps {
  text: string;
  lowConfidenceIndexes: readonly number[];
}

/** Inline text whose uncertain characters are amber and underlined. It inherits its font. */
export function MarkedText({ text, lowConfidenceIndexes }: MarkedTextProps): ReactNode {
  const styles = useStyles();
  return splitByConfidence(text, lowConfidenceIndexes).map((segment, index) =>
    segment.isUncertain ? (
      <Text key={index} style={styles.uncertain}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  uncertain: {
    color: colors.onAccent,
    backgroundColor: colors.warningHighlight,
    textDecorationLine: 'underline',
  },
}));
