/** Validates a release build's server address: the session token must never travel in clear. */
export function parseApiUrl(apiUrl: unknown): string {
  if (typeof apiUrl !== 'string' || !/^https:\/\/[^/\s]/.test(apiUrl)) {
    throw new Error(`API_URL must be an https URL, but is ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl.replace(/\/+$/, '');
}
