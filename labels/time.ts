/** 1:07, 1:07.3 or 1:07.35. */
export function timeLabel(ms: number, decimals: 0 | 1 | 2 = 0): string {
  const perSecond = 10 ** decimals;
  const ticks = Math.floor((ms * perSecond) / 1000);
  const minutes = Math.floor(ticks / (60 * perSecond));
  const seconds = (ticks % (60 * perSecond)) / perSecond;
  return `${minutes}:${seconds < 10 ? '0' : ''}${seconds.toFixed(decimals)}`;
}

/** Local time, sortable and safe in a file name: 2027-01-06-153012. */
export function fileStamp(date: Date): string {
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
  return `${local.slice(0, 10)}-${local.slice(11, 19).replace(/:/g, '')}`;
}
