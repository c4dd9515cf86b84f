import type { LabelContent } from '@platemark/core/labels/labelContent';
import type { LabelPreset } from '@platemark/core/labels/presets';
import { renderSheetHtml } from '@platemark/core/labels/sheetHtml';
import type { LabelPage } from '@platemark/core/labels/sheetLayout';
import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';

import { useDependencies } from './useDependencies';

const LABEL_DIRECTORY = 'labels';
const MAX_FILE_NAME_LENGTH = 60;

interface LabelDocument {
  /** Becomes the file name. */
  title: string;
  pages: readonly LabelPage<LabelContent>[];
  preset: LabelPreset;
}

function getPdfPath(title: string): string {
  const characters = [...title.replace(/[^\p{L}\p{N}-]+/gu, '-')];
  return `${LABEL_DIRECTORY}/${characters.slice(0, MAX_FILE_NAME_LENGTH).join('')}.pdf`;
}

/** Returns a function that renders labels to a PDF on the device and opens the share sheet. */
export function useLabelSharing(): (document: LabelDocument) => Promise<void> {
  const { files, printing, sharing } = useDependencies();

  async function readFontUrl(moduleId: number): Promise<string> {
    return `data:font/ttf;base64,${await printing.readBundledAsset(moduleId)}`;
  }

  return async function shareLabels({ title, pages, preset }) {
    const html = renderSheetHtml(pages, preset, {
      regular: await readFontUrl(AtkinsonHyperlegibleNext_400Regular),
      bold: await readFontUrl(AtkinsonHyperlegibleNext_700Bold),
    });
    // The previous file stayed until now, because its recipient may read it after the sheet closes.
    await Promise.all(files.listFiles(LABEL_DIRECTORY).map((path) => files.deleteFile(path)));
    const path = getPdfPath(title);
    await printing.printToPdf({ html, path, width: preset.pageWidth, height: preset.pageHeight });
    await sharing.shareFile(path, 'application/pdf');
  };
}
