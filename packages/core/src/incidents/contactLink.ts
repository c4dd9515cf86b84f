const EMAIL_ADDRESS = /(?<![^\s<(,;:])[\w.+-]+@[a-z\d-]+(?:\.[a-z\d-]+)+/i;
const PHONE_NUMBER = /\+?\(?\d[\d ()./-]{5,}\d/;

export interface ContactLink {
  kind: 'email' | 'phone';
  url: string;
}

/** Finds an address or a number in a reporter's free text. No other text reaches the URL. */
export function findContactLink(contact: string): ContactLink | null {
  const [email] = EMAIL_ADDRESS.exec(contact) ?? [];
  if (email) {
    return { kind: 'email', url: `mailto:${email}` };
  }
  const [phone] = PHONE_NUMBER.exec(contact) ?? [];
  if (!phone) {
    return null;
  }
  // In `+44 (0)20 …`, the trunk prefix is not dialled.
  const dialledText = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return { kind: 'phone', url: `tel:${dialledText.replace(/[^\d+]/g, '')}` };
}
