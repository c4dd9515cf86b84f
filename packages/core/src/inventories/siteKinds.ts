export const SITE_KINDS = ['plant', 'warehouse', 'office', 'project', 'customer'] as const;

export const SITE_KIND_LABELS: Record<(typeof SITE_KINDS)[number], string> = {
  plant: 'Plant',
  warehouse: 'Warehouse',
  office: 'Office',
  project: 'Project',
  customer: 'Customer',
};
