import { uploadRegister, type ImportPreview } from '@platemark/core/api/imports';
import { joinDetails } from '@platemark/core/format/details';
import { formatFileSize } from '@platemark/core/format/fileSizes';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { apiClient } from '../../data/apiClient';
import { commonStrings } from '../../i18n/common';
import { importStrings } from '../../i18n/import';
import { Button, Spinner } from '../../ui/Button';
import { InlineAlert } from '../../ui/InlineAlert';
import { ProgressBar } from '../../ui/ProgressBar';
import text from '../../ui/text.module.css';
import { DropZone } from './DropZone';
import { describeImportError, findFileError, type AlertText } from './importErrors';
import { cacheInitialPreview } from './queries';
import styles from './Upload.module.css';
import { buildImportUrl } from './urls';

const strings = importStrings.upload;

interface UploadRequest {
  file: File;
  abortController: AbortController;
}

export function RegisterUpload({ inventoryId }: { inventoryId: string }): ReactNode {
  const navigate = useNavigate();
  const [sentFraction, setSentFraction] = useState(0);
  const [errorText, setErrorText] = useState<AlertText>();
  const upload = useMutation({
    mutationFn: ({ file, abortController: { signal } }: UploadRequest) =>
      uploadRegister(apiClient, { inventoryId, file, signal, onProgress: setSentFraction }),
  });

  function openPreview(preview: ImportPreview): void {
    cacheInitialPreview(preview);
    void navigate(buildImportUrl(preview));
  }

  function startUpload([file, ...otherFiles]: File[]): void {
    if (!file) return;
    const error = otherFiles.length > 0 ? importStrings.errors.severalFiles : findFileError(file);
    setErrorText(error);
    if (error) return;
    setSentFraction(0);
    upload.mutate(
      { file, abortController: new AbortController() },
      { onSuccess: openPreview, onError: (cause) => setErrorText(describeImportError(cause)) },
    );
  }

  function cancelUpload(): void {
    upload.variables?.abortController.abort();
    upload.reset();
  }

  if (!upload.isPending) {
    return (
      <>
        {errorText && <InlineAlert tone="danger" {...errorText} />}
        <DropZone onSelect={startUpload} />
      </>
    );
  }

  const { name, size } = upload.variables.file;
  return (
    <div className={styles.zone}>
      <span className={styles.icon}>
        <Spinner size={24} />
      </span>
      <h2>{name}</h2>
      <p role="status" className={text.secondary}>
        {joinDetails(sentFraction < 1 ? strings.sending : strings.reading, formatFileSize(size))}
      </p>
      <div className={styles.progress}>
        <ProgressBar label={strings.sending} fraction={sentFraction} />
      </div>
      <Button onClick={cancelUpload}>{commonStrings.cancel}</Button>
    </div>
  );
}
