export interface TextSegment {
  text: string;
  isUncertain: boolean;
}

/** Splits `text` into runs of certain and uncertain characters. Indexes count code points. */
export function splitByConfidence(
  text: string,
  lowConfidenceIndexes: readonly number[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  [...text].forEach((character, index) => {
    const isUncertain = lowConfidenceIndexes.includes(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isUncertain === isUncertain) lastSegment.text += character;
    else segments.push({ text: character, isUncertain });
  });
  return segments;
}
