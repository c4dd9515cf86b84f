export const membersStrings = {
  title: 'Members',
  invite: 'Invite member',
  you: 'You',
  invited: 'Invited',
  withAccess: (inventoryName: string): string => `Can open ${inventoryName}`,
  withoutAccess: 'Other members',
  introduction:
    'Invite colleagues to capture with you, or let a customer read only their own inventory.',
  offline: 'Connect to the internet to manage members.',
  needsPlan: {
    title: 'Collaboration needs the Pro plan',
    message:
      'With Pro you can invite colleagues to capture with you, and let each customer read only their own inventory.',
  },
  suspended: {
    title: 'Your members can’t open this workspace',
    message: 'Collaboration needs the Pro plan. Their access returns when you upgrade.',
  },
  seePlans: 'See plans',
  changeAccess: 'Change access',
  resend: 'Resend invitation',
  invitationSent: (email: string): string => `Invitation sent to ${email}.`,
  accessSaved: 'Access changed.',
  revokeMember: {
    action: 'Revoke access',
    title: 'Revoke access?',
    message:
      'They lose access at once. What they have uploaded stays; work that is still only on their phone can no longer be uploaded.',
    cancel: 'Keep member',
    done: 'Access revoked.',
  },
  revokeInvitation: {
    action: 'Revoke invitation',
    title: 'Revoke the invitation?',
    message: 'It can no longer be accepted. You can invite this address again later.',
    cancel: 'Keep invitation',
    done: 'Invitation revoked.',
  },
  missing: {
    title: 'This person is no longer a member',
    message: 'They left, or their access was revoked.',
  },
  form: {
    email: 'E-mail',
    emailPlaceholder: 'name@company.com',
    role: 'Permission',
    scope: 'Inventories',
    allInventories: { label: 'All inventories', description: 'Including those created later' },
    chosenInventories: { label: 'Only those I choose', description: 'The others stay hidden' },
    noInventories: 'There is no inventory to choose yet.',
    send: 'Send invitation',
  },
} as const;
