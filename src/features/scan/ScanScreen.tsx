import { router, useFocusEffect } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useCallback, useState, type ReactNode } from 'react';

import { CameraPermissionGate } from '@/components/camera/CameraPermissionGate';
import { CodeScanner } from '@/components/camera/CodeScanner';
import { AssetChoiceSheet } from '@/components/scanning/AssetChoiceSheet';
import { TagEntrySheet } from '@/components/scanning/TagEntrySheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { scanStrings as strings } from '@/i18n/scan';
import type { LocalAsset } from '@/store/localRecords';
import { resolveCode, type CodeTarget } from '@/store/queries/labels';
import { Button } from '@/ui/Button';
import { TabHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { Text } from '@/ui/Text';

const MAX_SHOWN_CODE_LENGTH = 60;

function truncateCode(code: string): string {
  const text = code.replace(/\s+/g, ' ');
  return text.length > MAX_SHOWN_CODE_LENGTH ? `${text.slice(0, MAX_SHOWN_CODE_LENGTH)}…` : text;
}

function openAsset({ id }: LocalAsset): void {
  router.navigate(`/asset/${id}`);
}

export function ScanScreen(): ReactNode {
  const store = useWorkspaceStore();
  const [isTyping, setIsTyping] = useState(false);
  const [matches, setMatches] = useState<LocalAsset[] | null>(null);
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  useFocusEffect(useCallback(() => () => setUnknownCode(null), []));

  function openTarget(target: Exclude<CodeTarget, { kind: 'unknown' }>): void {
    switch (target.kind) {
      case 'asset':
        return openAsset(target.asset);
      case 'severalAssets':
        return setMatches(target.assets);
      case 'blank':
        return router.navigate(`/q/${target.label.token}`);
      case 'uncachedLabel':
        return router.navigate(`/q/${target.token}`);
    }
  }

  const scan = useAsyncAction(async (code: string) => {
    const target = await resolveCode(store, code);
    if (target.kind === 'unknown') setUnknownCode(code);
    else openTarget(target);
  });

  async function openTypedCode(code: string): Promise<string | undefined> {
    const target = await resolveCode(store, code);
    if (target.kind === 'unknown') return strings.tagEntry.notFound;
    openTarget(target);
    return undefined;
  }

  const typeAction = { label: strings.typeTag, icon: Keyboard, onPress: () => setIsTyping(true) };
  return (
    <>
      <CameraPermissionGate
        header={<TabHeader title={strings.title} />}
        alternativeAction={typeAction}
      >
        <CodeScanner
          title={strings.cameraTitle}
          isPaused={scan.isPending || isTyping || matches !== null}
          onScan={scan.run}
        >
          <InlineAlert tone="danger" message={scan.errorMessage} />
          {unknownCode === null ? (
            <Text color="onOverlay">{strings.hint}</Text>
          ) : (
            <InlineAlert
              tone="warning"
              title={strings.unknownCode.title}
              message={strings.unknownCode.message(truncateCode(unknownCode))}
            />
          )}
          <Button variant="overlay" {...typeAction} />
        </CodeScanner>
      </CameraPermissionGate>
      {isTyping && <TagEntrySheet onSubmit={openTypedCode} onClose={() => setIsTyping(false)} />}
      {matches && (
        <AssetChoiceSheet
          title={strings.severalMatches(matches.length)}
          assets={matches}
          onSelect={openAsset}
          onClose={() => setMatches(null)}
        />
      )}
    </>
  );
}
