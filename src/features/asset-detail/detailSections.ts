import type { ComponentType } from 'react';

import type { LocalAsset } from '@/store/localRecords';

import { FieldsSection } from './FieldsSection';
import { HeadingSection } from './HeadingSection';
import { HistorySection } from './history/HistorySection';
import { IncidentsSection } from './IncidentsSection';
import { LabelSection } from './label/LabelSection';
import { LastSeenSection } from './LastSeenSection';
import { LocationSection } from './LocationSection';
import { NoticesSection } from './NoticesSection';

/** From top to bottom. */
export const DETAIL_SECTIONS: ComponentType<{ asset: LocalAsset }>[] = [
  HeadingSection,
  NoticesSection,
  LocationSection,
  LastSeenSection,
  FieldsSection,
  LabelSection,
  IncidentsSection,
  HistorySection,
];
