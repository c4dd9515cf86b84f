import { getAssetPage } from '@platemark/core/api/assets';
import type { Asset } from '@platemark/core/api/records';
import {
  findPossibleDuplicates,
  normalizeIdentifier,
} from '@platemark/core/assets/possibleDuplicates';
import { STANDARD_FIELD_LABELS } from '@platemark/core/fields/assetFields';
import type { FieldTexts } from '@platemark/core/fields/fieldTexts';
import { useQuery } from '@tanstack/react-query';
import { ExternalLink } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { apiClient } from '../../data/apiClient';
import { useWorkspace } from '../../data/workspace';
import { assetFormStrings } from '../../i18n/assets';
import { InlineAlert } from '../../ui/InlineAlert';
import text from '../../ui/text.module.css';
import { buildUrl } from '../../ui/useUrlParameters';

const MAX_CANDIDATE_COUNT = 200;

/** Returns the assets of every inventory in which the search finds `identifier`. */
function useCandidates(identifier: string): Asset[] {
  const query = { query: normalizeIdentifier(identifier), limit: MAX_CANDIDATE_COUNT };
  const { data } = useQuery({
    queryKey: ['duplicateCandidates', query],
    queryFn: () => getAssetPage(apiClient, query),
    enabled: query.query !== '',
    gcTime: 0,
  });
  return data?.items ?? [];
}

export function DuplicateWarning({ asset, texts }: { asset: Asset; texts: FieldTexts }): ReactNode {
  const { getAssetName } = useWorkspace();
  const { brand = '', serialNumber = '', tag = '' } = texts;
  const candidates = [...useCandidates(serialNumber), ...useCandidates(tag)];
  const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  const [duplicate, ...others] = findPossibleDuplicates(
    { id: asset.id, brand, serialNumber, tag },
    [...candidatesById.values()],
  );
  if (!duplicate) return null;

  const fieldLabel = STANDARD_FIELD_LABELS[duplicate.matchingKey];
  const message = assetFormStrings.possibleDuplicate(
    getAssetName(duplicate.asset),
    fieldLabel,
    others.length,
  );
  const { id: assetId, inventoryId } = duplicate.asset;
  // A new tab leaves the form as it is.
  const link = (
    <Link to={buildUrl('/assets', { inventoryId, assetId })} target="_blank" className={text.link}>
      {assetFormStrings.openDuplicate}
      <ExternalLink size={16} />
    </Link>
  );
  return <InlineAlert tone="warning" message={message} action={link} />;
}
