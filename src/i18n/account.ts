import type { OwnedWorkspace } from '@platemark/core/api/account';
import { formatCount } from '@platemark/core/format/counts';
import { joinDetails } from '@platemark/core/format/details';

export const accountStrings = {
  title: 'Account',
  workspace: 'Workspace',
  name: 'Workspace name',
  currency: 'Currency',
  currencyHint: 'For costs and report totals. Amounts are not converted.',
  editWorkspace: 'Edit workspace',
  workspaceSaved: 'Workspace saved.',
  user: 'You',
  email: 'E-mail',
  unsentLoss: (count: number): string =>
    `${formatCount(count, 'change')} on this phone ${count === 1 ? 'is' : 'are'} not uploaded and will be lost.`,
  draftLoss: (count: number): string =>
    `${formatCount(count, 'unfinished form')} on this phone will be lost.`,
  leave: {
    action: 'Leave workspace',
    title: 'Leave this workspace?',
    message:
      'Its inventories are removed from this phone. What you have uploaded stays with the team. To return, you need a new invitation.',
    lastOwner: 'To leave this workspace, first make another member an owner.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your sign-in, your memberships and Platemark’s data on this phone are deleted. What you added to other people’s workspaces stays, without your address. This can’t be undone.',
    workspaces: 'Also deleted, with every photo, report and credit',
    workspaceEffects:
      'Printed labels stop working. A subscription is not cancelled: do that in your store account.',
    contents: ({ inventoryCount, assetCount, otherMemberCount }: OwnedWorkspace): string =>
      joinDetails(
        formatCount(inventoryCount, 'inventory', 'inventories'),
        formatCount(assetCount, 'asset'),
        otherMemberCount > 0 && formatCount(otherMemberCount, 'other member'),
      ),
    acknowledgement: 'I understand that this is permanent',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account was deleted.',
  },
  workspaces: {
    title: 'Workspaces',
    invitations: 'Invitations',
    memberships: 'Your workspaces',
    none: 'You don’t belong to a workspace. Sign out and sign in again to create your own.',
    hint: (email: string): string => `Invitations to ${email} appear here.`,
    unsent: (count: number): string =>
      `${formatCount(count, 'change is', 'changes are')} not uploaded yet. If you switch, uploading continues when you switch back.`,
    drafts: (count: number): string =>
      `${formatCount(count, 'unfinished form is', 'unfinished forms are')} not saved. If you switch, you can continue when you switch back.`,
    opened: (name: string): string => `You are now in ${name}.`,
    decline: 'Decline',
    declineNamed: (name: string): string => `Decline invitation to ${name}`,
    invitedTo: (names: string[]): string => `You are invited to ${names.join(', ')}.`,
    viewInvitation: 'View invitation',
  },
} as const;
