import { deriveTag } from '@platemark/core/assets/qrToken';
import { sanitizeCode } from '@platemark/core/audits/auditSchema';
import { parseLabelUrl } from '@platemark/core/labels/labelUrl';

import type { LocalAsset } from '@/store/localRecords';
import { resolveCode } from '@/store/queries/labels';
import type { WorkspaceStore } from '@/store/workspaceStore';

interface Identification {
  /** The assets that have the code, in any inventory. */
  assets: LocalAsset[];
  /** What a report should print for it: a tag, or else the scanned text. */
  code: string;
}

export async function identifyCode(store: WorkspaceStore, text: string): Promise<Identification> {
  const target = await resolveCode(store, text);
  if (target.kind === 'asset') {
    return { assets: [target.asset], code: target.asset.tag };
  }
  const token = parseLabelUrl(text)?.token;
  return {
    assets: target.kind === 'severalAssets' ? target.assets : [],
    code: token ? deriveTag(token) : sanitizeCode(text),
  };
}
