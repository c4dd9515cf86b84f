import { getBlankLabelContent } from '@platemark/core/labels/labelContent';
import { countLabelsPerPage } from '@platemark/core/labels/presets';
import { useState, type ReactNode } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { labelStrings } from '@/i18n/labels';
import { generateQrToken } from '@/store/assetIdentity';
import { createBlankLabels } from '@/store/commands/labels';
import { RowGroup } from '@/ui/RowGroup';
import { StepperRow } from '@/ui/StepperRow';
import { Text } from '@/ui/Text';

import { PrintForm, type SharedPrintFormProps } from './PrintForm';

const strings = labelStrings.sheet;

const MAX_LABEL_COUNT = 300;
/** The count grows by whole sheets, or on a roll by this many. */
const MIN_LABELS_PER_STEP = 10;

export function BlankLabelsForm({
  publicBaseUrl,
  ...formProps
}: SharedPrintFormProps & { publicBaseUrl: string }): ReactNode {
  const store = useWorkspaceStore();
  const { random } = useDependencies();
  const generateTokens = (): string[] =>
    Array.from({ length: MAX_LABEL_COUNT }, () => generateQrToken(random));
  const [unusedTokens, setUnusedTokens] = useState(generateTokens);
  const [requestedStepCount, setRequestedStepCount] = useState(1);

  const { preset, startIndex } = formProps.settings;
  const labelsPerStep = Math.max(countLabelsPerPage(preset), MIN_LABELS_PER_STEP);
  const maxStepCount = Math.floor(MAX_LABEL_COUNT / labelsPerStep);
  const stepCount = Math.min(requestedStepCount, maxStepCount);
  const tokens = unusedTokens.slice(0, stepCount * labelsPerStep - startIndex);

  async function registerLabels(): Promise<void> {
    await createBlankLabels(store, tokens);
    setUnusedTokens(generateTokens());
  }

  return (
    <PrintForm
      {...formProps}
      subject={strings.blankLabels}
      labels={tokens.map((token) => getBlankLabelContent(publicBaseUrl, token))}
      onBeforeShare={registerLabels}
    >
      <Text variant="secondary" color="textSecondary">
        {strings.blankPurpose}
      </Text>
      <RowGroup>
        <StepperRow
          label={strings.blankCount}
          value={stepCount}
          valueText={String(tokens.length)}
          min={1}
          max={maxStepCount}
          onChange={setRequestedStepCount}
        />
      </RowGroup>
    </PrintForm>
  );
}
