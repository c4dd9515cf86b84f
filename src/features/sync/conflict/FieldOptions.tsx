import type { FieldDescription } from '@platemark/core/conflicts/describeField';
import type { Side } from '@platemark/core/conflicts/merge';
import { formatDateTime } from '@platemark/core/format/dates';
import { joinDetails } from '@platemark/core/format/details';
import { useState, type ReactNode } from 'react';

import { syncStrings } from '@/i18n/sync';
import { BottomSheet } from '@/ui/BottomSheet';
import { ListItem } from '@/ui/ListItem';
import { OptionRow } from '@/ui/OptionRow';
import { RowGroup } from '@/ui/RowGroup';

import { FieldPhoto } from '../FieldPhoto';

const strings = syncStrings.conflict;
const SIDES: Side[] = ['local', 'server'];

export interface FieldOptionsProps {
  label: string;
  values: Record<Side, FieldDescription>;
  changedAt: Record<Side, string>;
  chosenSide: Side | undefined;
  onChoose(side: Side): void;
}

export function FieldOptions(props: FieldOptionsProps): ReactNode {
  const { label, values, changedAt, chosenSide, onChoose } = props;
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {SIDES.map((side) => (
        <OptionRow
          key={side}
          leading={values[side].photo && <FieldPhoto photo={values[side].photo} />}
          overline={joinDetails(strings.sides[side], formatDateTime(changedAt[side]))}
          title={values[side].text}
          maxLineCount={0}
          isSelected={side === chosenSide}
          onPress={() => onChoose(side)}
        />
      ))}
    </RowGroup>
  );
}

/** Shows the value that will be kept, and opens both values on a tap. */
export function PreselectedFieldRow(props: FieldOptionsProps & { chosenSide: Side }): ReactNode {
  const { label, values, chosenSide, onChoose } = props;
  const [isOpen, setIsOpen] = useState(false);
  const { photo, text } = values[chosenSide];

  function chooseSide(side: Side): void {
    setIsOpen(false);
    onChoose(side);
  }

  return (
    <>
      <ListItem
        hasChevron
        leading={photo && <FieldPhoto photo={photo} />}
        overline={joinDetails(label, strings.origins[chosenSide])}
        title={text}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <FieldOptions {...props} onChoose={chooseSide} />
      </BottomSheet>
    </>
  );
}
