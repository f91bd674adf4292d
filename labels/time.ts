/** 1:07, 1:07.3 or 1:07.35. */
export function timeLabel(ms: number, decimals: 0 | 1 | 2 = 0): string {
  const perSecond = 10 ** decimals;
  const ticks = Math.floor((ms * perSecond) / 1000);
  const minutes = Math.floor(ticks / (60 * perSecond));
  const seconds = (ticks % (60 * perSecond)) / perSecond;
  return `${minutes}:${seconds < 10 ? '0' : ''}${seconds.toFixed(decimals)}`;
}
