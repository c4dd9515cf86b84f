import { getAssetPage } from '@platemark/core/api/assets';
import type { Asset } from '@platemark/core/api/records';
import {
  findPossibleDuplicates,
  normalizeIdentifier,
} from '@platemark/core/assets/possibleDuplicates';
import { STANDARD_FIELD_LABELS } from '@platemark/core/fields/assetFields';
import type { FieldTexts } from '@platemark/core/fields/fieldTexts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { useWorkspace } from '../../data/workspace';
import { assetFormStrings } from '../../i18n/assets';
import { InlineAlert } from '../../ui/InlineAlert';

const MAX_CANDIDATE_COUNT = 200;

/** Returns the inventory's assets in which the search finds `identifier`. */
function useCandidates(inventoryId: string, identifier: string): Asset[] {
  const query = { inventoryId, query: normalizeIdentifier(identifier), limit: MAX_CANDIDATE_COUNT };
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
  const candidates = [
    ...useCandidates(asset.inventoryId, serialNumber),
    ...useCandidates(asset.inventoryId, tag),
  ];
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
  return <InlineAlert tone="warning" message={message} />;
}
