const grouped = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

/** Latin digits in both languages, as on the region's price tags, phones and bank cards. */
export function formatNumber(value: number): string {
  return grouped.format(value);
}
