import type { Role } from '@platemark/core/api/records';

interface RouteRule {
  /** Without it, every signed-in member can open the route. */
  minimumRole?: 'editor' | 'owner';
  /** Without it, the route is pushed from the side. */
  presentation?: 'modal' | 'fullScreen';
}

export const SIGN_IN_ROUTE = 'sign-in';
export const LABEL_ROUTE = 'q/[token]';

/** By file path under app/ or app/(tabs)/. Every route except SIGN_IN_ROUTE requires a session. */
const ROUTE_RULES: Record<string, RouteRule> = {
  'to-review': { minimumRole: 'editor' },
  capture: { minimumRole: 'editor', presentation: 'modal' },
  'inventory/new': { minimumRole: 'editor', presentation: 'modal' },
  'inventory/[id]/edit': { minimumRole: 'editor', presentation: 'modal' },
  'inventory/[id]/export': { presentation: 'modal' },
  'asset/[id]/edit': { minimumRole: 'editor', presentation: 'modal' },
  'asset/[id]/review': { minimumRole: 'editor', presentation: 'modal' },
  'asset/[id]/conflict': { minimumRole: 'editor', presentation: 'modal' },
  'asset/[id]/report': { minimumRole: 'editor', presentation: 'modal' },
  'asset/[id]/photo': { presentation: 'fullScreen' },
  labels: { minimumRole: 'editor', presentation: 'modal' },
  'audit/new': { minimumRole: 'editor', presentation: 'modal' },
  'audit/[id]/scan': { minimumRole: 'editor', presentation: 'fullScreen' },
  'audit/[id]/report': { presentation: 'modal' },
  'sync/conflict': { minimumRole: 'editor', presentation: 'modal' },
  'settings/members': { minimumRole: 'owner' },
  'settings/members/new': { minimumRole: 'owner', presentation: 'modal' },
  'settings/members/[id]': { minimumRole: 'owner', presentation: 'modal' },
  'settings/credit-history': { minimumRole: 'owner' },
  'settings/asset-types': { minimumRole: 'editor' },
  'settings/asset-types/new': { minimumRole: 'editor', presentation: 'modal' },
  'settings/asset-types/[id]': { minimumRole: 'editor', presentation: 'modal' },
  'settings/deleted': { minimumRole: 'editor' },
};

/** A route without its own rule takes that of its nearest directory. */
export function getRouteRule(routeName: string): RouteRule {
  const directory = routeName.split('/').slice(0, -1).join('/');
  return ROUTE_RULES[routeName] ?? (directory ? getRouteRule(directory) : {});
}

export function canOpenRoute(routeName: string, role: Role | null): boolean {
  const { minimumRole } = getRouteRule(routeName);
  return minimumRole === undefined || role === minimumRole || role === 'owner';
}
