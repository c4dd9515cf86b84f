import { FileSpreadsheet, Upload } from 'lucide-react';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ChangeEvent,
  type ReactNode,
} from 'react';

import { importStrings } from '../../i18n/import';
import { Button } from '../../ui/Button';
import text from '../../ui/text.module.css';
import styles from './Upload.module.css';

const strings = importStrings.upload;

const FILE_EXTENSIONS = '.xlsx,.xlsm,.csv,.tsv,.txt';

/**
 * Returns whether files are being dragged over the window. The whole window accepts them, because
 * the browser would open a file that is dropped beside the zone.
 */
function useFileDrop(onDrop: (files: File[]) => void): boolean {
  const [isDragging, setIsDragging] = useState(false);
  const handleDragEvent = useEffectEvent((event: DragEvent): void => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setIsDragging(event.type === 'dragover' || event.relatedTarget !== null);
    if (event.type === 'drop') onDrop(Array.from(event.dataTransfer.files));
  });

  useEffect(() => {
    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDragEvent(event), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }, []);

  return isDragging;
}

export function DropZone({ onSelect }: { onSelect(files: File[]): void }): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const isDragging = useFileDrop(onSelect);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    onSelect(Array.from(target.files ?? []));
    // Otherwise choosing the same file again, after correcting it, would send no event.
    target.value = '';
  }

  return (
    <div className={isDragging ? styles.activeDropZone : styles.dropZone}>
      <span className={styles.icon}>
        <FileSpreadsheet />
      </span>
      <h2>{strings.drop}</h2>
      <p className={text.secondary}>{strings.limits}</p>
      <Button variant="filled" icon={Upload} onClick={() => inputRef.current?.click()}>
        {strings.choose}
      </Button>
      <input ref={inputRef} hidden type="file" accept={FILE_EXTENSIONS} onChange={handleChange} />
    </div>
  );
}
