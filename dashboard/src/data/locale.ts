const numberFormat = new Intl.NumberFormat();

/** The browser's locale, which decides how numbers are shown and typed. */
export const LOCALE = numberFormat.resolvedOptions().locale;

export const DECIMAL_SEPARATOR = numberFormat.format(0.5).includes(',') ? ',' : '.';
