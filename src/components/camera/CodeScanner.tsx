import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '@/hooks/useDependencies';

import { CameraFrame } from './CameraFrame';
import { CornerGuides } from './CornerGuides';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'code128',
    'code39',
    'code93',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
  ],
};

/** The camera reports a code on every frame. It counts again after this long out of view. */
const REPEAT_TIMEOUT_MS = 2_000;
const HIGHLIGHT_DURATION_MS = 700;

interface CodeScannerProps {
  title: string;
  /** Called once each time that a code comes into view. */
  onScan(text: string): void;
  /** Ignores codes, for example while a sheet shows the last result. */
  isPaused?: boolean;
  onClose?(): void;
  /** Shown on the dark panel at the bottom: use the `onOverlay` colour and `overlay` buttons. */
  children?: ReactNode;
}

/** Reads QR codes and barcodes while its screen is focused. Wrap it in a CameraPermissionGate. */
export function CodeScanner(props: CodeScannerProps): ReactNode {
  return useIsFocused() && <ActiveScanner {...props} />;
}

function ActiveScanner({ onScan, isPaused = false, ...frameProps }: CodeScannerProps): ReactNode {
  const { haptics } = useDependencies();
  const lastSeenTimesRef = useRef(new Map<string, number>());
  const [highlightedText, setHighlightedText] = useState<string | null>(null);

  useEffect(() => {
    if (highlightedText === null) return;
    const timer = setTimeout(() => setHighlightedText(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedText]);

  function handleBarcode({ data: text }: BarcodeScanningResult): void {
    const now = Date.now();
    const isRepeat = now - (lastSeenTimesRef.current.get(text) ?? 0) < REPEAT_TIMEOUT_MS;
    // A code that first appears during a pause is not recorded, so it counts when the pause ends.
    if (isPaused && !isRepeat) return;
    lastSeenTimesRef.current.set(text, now);
    if (isRepeat) return;
    haptics.playFeedback('scan');
    setHighlightedText(text);
    onScan(text);
  }

  return (
    <CameraFrame
      cameraProps={{ barcodeScannerSettings: SCANNER_SETTINGS, onBarcodeScanned: handleBarcode }}
      guides={
        <CornerGuides
          color={highlightedText === null ? 'onOverlay' : 'accent'}
          style={styles.guides}
        />
      }
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  guides: { width: 240, height: 240, flexShrink: 1 },
});
