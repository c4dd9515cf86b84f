import type { AssetField } from '@platemark/core/fields/assetFields';
import { parseLabelUrl } from '@platemark/core/labels/labelUrl';
import Barcode from 'lucide-react-native/icons/barcode';
import { useState, type ReactNode } from 'react';

import { assetFormStrings } from '@/i18n/assetForm';
import { Button } from '@/ui/Button';
import { ModalHeader } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { InlineAlert } from '@/ui/InlineAlert';
import { Text } from '@/ui/Text';

import { CameraPermissionGate } from '../camera/CameraPermissionGate';
import { CodeScanner } from '../camera/CodeScanner';
import { FullScreenModal } from '../FullScreenModal';

/** GS1 and Data Matrix payloads delimit their parts with control characters. */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;

export function isScannableField({ id }: AssetField): boolean {
  return id === 'serialNumber' || id === 'barcode';
}

interface ScanFieldButtonProps {
  field: AssetField;
  onScan(text: string): void;
}

/** Opens the scanner, and passes on the first code that is not a QR label. */
export function ScanFieldButton({ field, onScan }: ScanFieldButtonProps): ReactNode {
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const title = assetFormStrings.scanInto(field.label);
  const closeScanner = (): void => setIsScannerOpen(false);
  const typeAction = { label: assetFormStrings.typeInstead, onPress: closeScanner };

  function openScanner(): void {
    setRefusal(undefined);
    setIsScannerOpen(true);
  }

  function fillField(text: string): void {
    if (parseLabelUrl(text)) {
      setRefusal(assetFormStrings.labelRefused);
      return;
    }
    closeScanner();
    onScan(text.replace(CONTROL_CHARACTERS, ' ').trim());
  }

  return (
    <>
      <IconButton icon={Barcode} label={title} onPress={openScanner} />
      {isScannerOpen && (
        <FullScreenModal label={title} onClose={closeScanner}>
          <CameraPermissionGate
            header={<ModalHeader title={title} onClose={closeScanner} />}
            alternativeAction={typeAction}
          >
            <CodeScanner title={title} onScan={fillField} onClose={closeScanner}>
              <InlineAlert tone="warning" message={refusal} />
              <Text color="onOverlay">{assetFormStrings.scanHint}</Text>
              <Button variant="overlay" {...typeAction} />
            </CodeScanner>
          </CameraPermissionGate>
        </FullScreenModal>
      )}
    </>
  );
}
