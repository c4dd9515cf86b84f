import { getProblem } from '@platemark/core/api/apiError';
import { MAX_IMPORT_FILE_BYTES } from '@platemark/core/api/imports';

import { describeActionError } from '../../i18n/describeActionError';
import { importStrings } from '../../i18n/import';

const strings = importStrings.errors;

export interface AlertText {
  title?: string;
  message: string;
}

/** Applies the limits that need no upload. The server recognises the format by its content. */
export function findFileError(file: File): AlertText | undefined {
  const title = strings.fileTitle;
  if (file.size === 0) return { title, message: strings.empty };
  if (file.size > MAX_IMPORT_FILE_BYTES) return { title, message: strings.tooLarge };
  return undefined;
}

/** The `detail` of a problem with a file or its settings is written for users. */
export function describeImportError(error: unknown): AlertText {
  const problem = getProblem(error);
  switch (problem?.code) {
    case 'invalid_import_file':
    case 'import_too_large':
      return { title: strings.fileTitle, message: problem.detail };
    case 'validation_failed':
      return { message: problem.detail };
    default:
      return describeActionError(error);
  }
}

export function findMappingError(error: unknown, mappingIndex: number): string | undefined {
  const problem = getProblem(error);
  return problem?.field?.startsWith(`mapping[${mappingIndex}]`) ? problem.detail : undefined;
}
