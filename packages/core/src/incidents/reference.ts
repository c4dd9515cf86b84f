const REFERENCE_LENGTH = 8;

/** The reference that the public page and the e-mails give for the incident. */
export function formatIncidentReference(incidentId: string): string {
  return incidentId.slice(0, REFERENCE_LENGTH).toUpperCase();
}
