import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraDeniedAlert } from '@/components/camera/CameraDeniedAlert';
import { useCameraPermission } from '@/components/camera/useCameraPermission';
import { commonStrings } from '@/i18n/common';
import { incidentStrings } from '@/i18n/incidents';
import { photoStrings } from '@/i18n/photos';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { IconButton } from '@/ui/IconButton';
import { layoutStyles } from '@/ui/layout';
import { spacing } from '@/ui/theme';

import { IncidentPhoto } from './IncidentPhoto';
import type { ReportPhoto } from './useReportPhoto';

const strings = incidentStrings.report;

export function ReportPhotoField({ photo }: { photo: ReportPhoto }): ReactNode {
  const permission = useCameraPermission();
  const { localPath, adding, openPicker, removePhoto } = photo;

  async function takePhoto(): Promise<string | null> {
    return (await permission.requestAccess()) ? openPicker('systemCamera') : null;
  }

  return (
    <FormField
      label={strings.photo}
      labelNote={commonStrings.optional}
      error={adding.errorMessage && photoStrings.storeFailed}
    >
      {localPath ? (
        <View>
          <IncidentPhoto photo={{ localPath }} />
          <IconButton
            variant="overlay"
            icon={Trash}
            label={photoStrings.remove}
            onPress={removePhoto}
            style={styles.removeButton}
          />
        </View>
      ) : (
        <View style={layoutStyles.wrappingRow}>
          {!permission.isDenied && (
            <Button
              variant="outlined"
              icon={Camera}
              label={strings.takePhoto}
              onPress={() => adding.run(takePhoto)}
              style={styles.sourceButton}
            />
          )}
          <Button
            variant="outlined"
            icon={Images}
            label={photoStrings.library}
            onPress={() => adding.run(() => openPicker('library'))}
            style={styles.sourceButton}
          />
        </View>
      )}
      {permission.isDenied && !localPath && <CameraDeniedAlert />}
    </FormField>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  sourceButton: { flexGrow: 1, minWidth: '45%' },
});
