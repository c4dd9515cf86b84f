import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { labelStrings } from '@/i18n/labels';
import { scanStrings } from '@/i18n/scan';
import { resolveCode } from '@/store/queries/labels';
import { Button } from '@/ui/Button';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { Text } from '@/ui/Text';

import { CameraPermissionGate } from '../camera/CameraPermissionGate';
import { CodeScanner } from '../camera/CodeScanner';
import { FullScreenModal } from '../FullScreenModal';
import { TagEntrySheet } from '../scanning/TagEntrySheet';

const strings = labelStrings.blank;

interface BlankLabelScannerProps {
  /** The scanner closes when this resolves, and shows the error when it rejects. */
  onSelect(token: string): unknown;
  onClose(): void;
}

/** Reads a blank label by its code or its typed tag. It is open while it is mounted. */
export function BlankLabelScanner({ onSelect, onClose }: BlankLabelScannerProps): ReactNode {
  const store = useWorkspaceStore();
  const [isTyping, setIsTyping] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function selectCode(code: string): Promise<string | undefined> {
    const target = await resolveCode(store, code);
    if (target.kind === 'unknown') return strings.notFound;
    if (target.kind === 'asset' || target.kind === 'severalAssets') return strings.taken;
    // A colleague's batch may not have synced yet. The server refuses a token that is in use.
    await onSelect(target.kind === 'blank' ? target.label.token : target.token);
    onClose();
    return undefined;
  }

  const scan = useAsyncAction(async (code: string) => setRefusal(await selectCode(code)));
  if (isTyping) return <TagEntrySheet onSubmit={selectCode} onClose={onClose} />;

  const typeAction = {
    label: scanStrings.typeTag,
    icon: Keyboard,
    onPress: () => setIsTyping(true),
  };
  return (
    <FullScreenModal label={strings.scanTitle} onClose={onClose}>
      <CameraPermissionGate
        header={<ModalHeader title={strings.scanTitle} onClose={onClose} />}
        alternativeAction={typeAction}
      >
        <CodeScanner
          title={strings.scanTitle}
          isPaused={scan.isPending}
          onScan={scan.run}
          onClose={onClose}
        >
          <InlineAlert tone="warning" message={scan.errorMessage ?? refusal} />
          <Text color="onOverlay">{strings.scanHint}</Text>
          <Button variant="overlay" {...typeAction} />
        </CodeScanner>
      </CameraPermissionGate>
    </FullScreenModal>
  );
}
