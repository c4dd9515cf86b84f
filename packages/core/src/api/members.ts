import type { ApiClient } from './client';

export async function resendInvitation(client: ApiClient, memberId: string): Promise<void> {
  await client.post(`/members/${memberId}/resend`);
}
