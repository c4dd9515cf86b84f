import { useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { scanStrings } from '@/i18n/scan';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';

const strings = scanStrings.tagEntry;

interface TagEntrySheetProps {
  /** Resolves to the user's text if `code` is refused. Otherwise the sheet closes. */
  onSubmit(code: string): Promise<string | undefined>;
  onClose(): void;
}

/** Takes a code that the camera cannot read. It is open while it is mounted. */
export function TagEntrySheet(props: TagEntrySheetProps): ReactNode {
  return (
    <BottomSheet isOpen title={scanStrings.typeTag} onClose={props.onClose}>
      <TagEntryForm {...props} />
    </BottomSheet>
  );
}

function TagEntryForm({ onSubmit, onClose }: TagEntrySheetProps): ReactNode {
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const submission = useAsyncAction(async () => {
    const code = text.trim();
    const message = code === '' ? strings.required : await onSubmit(code);
    setRefusal(message);
    if (!message) onClose();
  });

  function changeText(newText: string): void {
    setText(newText);
    setRefusal(undefined);
  }

  return (
    <>
      <TextField
        label={strings.label}
        placeholder={strings.placeholder}
        hint={strings.hint}
        error={submission.errorMessage ?? refusal}
        value={text}
        isIdentifier
        autoFocus
        returnKeyType="search"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={() => submission.run()}
      />
      <Button label={strings.submit} isLoading={submission.isPending} onPress={submission.run} />
    </>
  );
}
