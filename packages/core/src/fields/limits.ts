/** The server's input limits. Text limits count Unicode code points. */
export const LIMITS = {
  inventoryName: 80,
  shortText: 200,
  longText: 5000,
  incidentDescription: 1000,
  fieldsPerType: 100,
} as const;
