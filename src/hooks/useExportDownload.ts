import { isOfflineError } from '@platemark/core/api/apiError';
import {
  getExportFilePath,
  isExportReady,
  waitForExport,
  type ExportJob,
  type ReadyExport,
} from '@platemark/core/api/exports';
import { describeError } from '@platemark/core/errors/describeError';
import type { ErrorText } from '@platemark/core/errors/errorTexts';
import { useEffect, useRef, useState } from 'react';

import { exportStrings } from '@/i18n/export';
import { EXPORT_DIRECTORY } from '@/store/exportFiles';
import type { OpenWorkspace } from '@/sync/openWorkspace';

import { useDependencies } from './useDependencies';
import { useOpenWorkspace } from './useWorkspaceStore';

const KEEP_AWAKE_TAG = 'export';

export interface DownloadedExport extends ReadyExport {
  path: string;
}

export type ExportState =
  | { status: 'preparing' | 'downloading'; fraction: number }
  | { status: 'ready'; file: DownloadedExport }
  | { status: 'failed'; error: ErrorText; resumableJob?: ExportJob };

export interface ExportDownload {
  /** Null before the start. */
  state: ExportState | null;
  /** After a lost connection or a failed download, continues the same export. */
  start(): Promise<void>;
  /** Stops waiting or downloading. */
  reset(): void;
}

interface ExportRun {
  workspace: OpenWorkspace;
  signal: AbortSignal;
  onStateChange(state: ExportState): void;
}

async function downloadExport(
  { workspace, signal, onStateChange }: ExportRun,
  job: ReadyExport,
): Promise<ExportState> {
  const { files, apiUrl } = workspace.dependencies;
  const path = `${EXPORT_DIRECTORY}/${job.fileName}`;
  const onProgress = (fraction: number): void => onStateChange({ status: 'downloading', fraction });
  onProgress(0);
  try {
    // The previous file stayed until now, because its recipient may read it after the sheet closes.
    await Promise.all(files.listFiles(EXPORT_DIRECTORY).map((each) => files.deleteFile(each)));
    const url = apiUrl + getExportFilePath(job.id);
    await files.downloadFile({ url, path, token: workspace.session.token, signal, onProgress });
    return { status: 'ready', file: { ...job, path } };
  } catch {
    return { status: 'failed', error: exportStrings.downloadFailed, resumableJob: job };
  }
}

/** Resolves to the final state. */
async function runExport(
  run: ExportRun,
  getJob: () => Promise<ExportJob> | ExportJob,
): Promise<ExportState> {
  const onProgress = (fraction: number): void =>
    run.onStateChange({ status: 'preparing', fraction });
  onProgress(0);
  let job: ExportJob | undefined;
  try {
    job = await getJob();
    job = await waitForExport(run.workspace.client, job.id, { signal: run.signal, onProgress });
  } catch (error) {
    const resumableJob = isOfflineError(error) ? job : undefined;
    return { status: 'failed', error: describeError(error), resumableJob };
  }
  return isExportReady(job) && !run.signal.aborted
    ? downloadExport(run, job)
    : { status: 'failed', error: exportStrings.jobFailed };
}

/** Requests an export, waits for it and downloads it. Unmounting stops it. */
export function useExportDownload(
  requestExport: () => Promise<ExportJob>,
  onDownloaded: (file: DownloadedExport) => void,
): ExportDownload {
  const workspace = useOpenWorkspace();
  const { haptics, keepAwake } = useDependencies();
  const controllerRef = useRef<AbortController>(null);
  const [state, setState] = useState<ExportState | null>(null);
  const isRunning = state?.status === 'preparing' || state?.status === 'downloading';

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (!isRunning) return;
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [isRunning, keepAwake]);

  async function start(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onStateChange = (nextState: ExportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    const resumableJob = state?.status === 'failed' ? state.resumableJob : undefined;
    const result = await runExport(
      { workspace, signal, onStateChange },
      () => resumableJob ?? requestExport(),
    );
    if (signal.aborted) return;
    setState(result);
    haptics.playFeedback(result.status === 'ready' ? 'save' : 'failure');
    if (result.status === 'ready') onDownloaded(result.file);
  }

  function reset(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, start, reset };
}
