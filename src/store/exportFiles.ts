/** Holds the report that was downloaded last, in whichever workspace. */
export const EXPORT_DIRECTORY = 'exports';
