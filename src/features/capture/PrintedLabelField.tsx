import { deriveTag } from '@platemark/core/assets/qrToken';
import QrCode from 'lucide-react-native/icons/qr-code';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { BlankLabelScanner } from '@/components/labels/BlankLabelScanner';
import { labelStrings } from '@/i18n/labels';
import { IconButton } from '@/ui/IconButton';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { TagBadge } from '@/ui/TagBadge';

const strings = labelStrings.blank;

interface PrintedLabelFieldProps {
  token: string | undefined;
  onChange(token: string | undefined): void;
}

export function PrintedLabelField({ token, onChange }: PrintedLabelFieldProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <RowGroup>
        {token ? (
          <ListItem
            icon={QrCode}
            title={strings.chosen}
            badges={<TagBadge tag={deriveTag(token)} />}
            iconAction={
              <IconButton icon={X} label={strings.remove} onPress={() => onChange(undefined)} />
            }
          />
        ) : (
          <ListItem
            icon={QrCode}
            title={strings.use}
            subtitle={strings.useHint}
            hasChevron
            onPress={() => setIsScanning(true)}
          />
        )}
      </RowGroup>
      {isScanning && <BlankLabelScanner onSelect={onChange} onClose={() => setIsScanning(false)} />}
    </>
  );
}
