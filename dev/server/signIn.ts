import { randomUUID } from 'node:crypto';

import type { components } from '@platemark/core/api/schema';
import axios from 'axios';

type Session = components['schemas']['Session'];

export interface RecordedMail {
  subject: string;
  text: string;
}

export interface SignInOptions {
  email: string;
  /** Creates this workspace for a new user. */
  workspaceName?: string;
  /** Accepts the invitation to this workspace. */
  workspaceId?: string;
}

export function generateEmail(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 6)}@example.com`;
}

/** The messages that the dev mailer recorded for `email`, newest first. */
export async function readMail(apiUrl: string, email: string): Promise<RecordedMail[]> {
  const response = await axios.get<RecordedMail[]>(`${apiUrl}/dev/mail`, { params: { to: email } });
  return response.data;
}

export async function readSignInCode(apiUrl: string, email: string): Promise<string> {
  const messages = await readMail(apiUrl, email);
  const code = messages.find(({ subject }) => /code/i.test(subject))?.text.match(/\b\d{6}\b/);
  if (!code) throw new Error(`no sign-in code was sent to email ${email}`);
  return code[0];
}

export async function createSession(apiUrl: string, options: SignInOptions): Promise<Session> {
  await axios.post(`${apiUrl}/auth/code`, { email: options.email });
  const code = await readSignInCode(apiUrl, options.email);
  const response = await axios.post<Session>(`${apiUrl}/auth/verify`, { ...options, code });
  return response.data;
}
