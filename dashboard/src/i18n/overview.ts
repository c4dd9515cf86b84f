import { formatCount, formatNumber } from '@platemark/core/format/counts';

const percentFormat = new Intl.NumberFormat('en', { style: 'percent', maximumFractionDigits: 1 });

export const overviewStrings = {
  assets: 'Assets',
  addedThisWeek: (count: number): string => `${formatNumber(count)} added this week`,
  poorCondition: 'Poor or out of service',
  shareOfAssets: (count: number, assetCount: number): string =>
    `${percentFormat.format(count / Math.max(assetCount, 1))} of assets`,
  openIncidents: 'Open incidents',
  criticalCount: (count: number): string => `${formatNumber(count)} critical`,
  noSerialNumber: 'No serial number',
  byType: 'By type',
  byCondition: 'By condition',
  bySite: 'By site',
  incidentsByPriority: 'Open incidents by priority',
  addedPerWeek: 'Assets added per week',
  week: (weekNumber: number): string => `W${weekNumber}`,
  weekTotal: (week: string, startDate: string, count: number): string =>
    `${week}, from ${startDate}: ${formatCount(count, 'asset')}`,
  noAssets: 'No assets yet. Open an inventory to add or import some.',
} as const;
