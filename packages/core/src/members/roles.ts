export const ROLES = ['viewer', 'editor', 'owner'] as const;

export const ROLE_LABELS = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' } as const;

export const ROLE_DESCRIPTIONS = {
  viewer: 'Can read, search and export',
  editor: 'Can also capture, edit and delete',
  owner: 'Also manages members and the plan',
} as const;
