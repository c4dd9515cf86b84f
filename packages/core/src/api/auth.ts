import type { ApiClient } from './client';
import type { paths } from './schema';

type VerifyOperation = paths['/auth/verify']['post'];

export type CodeVerification = VerifyOperation['requestBody']['content']['application/json'];
export type Session = VerifyOperation['responses'][200]['content']['application/json'];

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
