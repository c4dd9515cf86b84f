import type { ApiClient } from './client';
import type { Schemas } from './records';

export type CodeVerification = Schemas['VerifyCodeInput'];
export type Invitation = Schemas['Invitation'];
export type Session = Schemas['Session'];
export type SessionDetails = Schemas['SessionDetails'];

export async function requestCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/code', { email });
}

export async function verifyCode(client: ApiClient, body: CodeVerification): Promise<Session> {
  return (await client.post<Session>('/auth/verify', body)).data;
}

/** Returns a session for `workspaceId`, accepting its invitation if one is pending. */
export async function selectWorkspace(client: ApiClient, workspaceId: string): Promise<Session> {
  return (await client.post<Session>('/auth/workspace', { workspaceId })).data;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}

export async function getSessionDetails(client: ApiClient): Promise<SessionDetails> {
  return (await client.get<SessionDetails>('/auth/session')).data;
}
