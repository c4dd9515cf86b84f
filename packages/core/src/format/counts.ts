const numberFormat = new Intl.NumberFormat('en');

/** `1,962` */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `1 asset`, `1,962 assets` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
