const LABEL_URL = /^(https?:\/\/[^\s/?#]+)\/q\/([\w-]{22})\/?(?:[?#]\S*)?$/i;

export interface ParsedLabelUrl {
  baseUrl: string;
  token: string;
}

export function buildLabelUrl(publicBaseUrl: string, token: string): string {
  return `${publicBaseUrl}/q/${encodeURIComponent(token)}`;
}

/** Accepts any host, because a label outlives the address that it was printed with. */
export function parseLabelUrl(text: string): ParsedLabelUrl | null {
  const [, baseUrl, token] = LABEL_URL.exec(text.trim()) ?? [];
  return baseUrl && token ? { baseUrl: baseUrl.toLowerCase(), token } : null;
}
