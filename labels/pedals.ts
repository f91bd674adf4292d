import type {PedalAction} from '../records/pedalMapping';

export const PEDAL_ACTION_NAMES: Record<PedalAction, string> = {
  playPause: 'Play or pause',
  nextView: 'Next view',
  prevView: 'Previous view',
  nextPattern: 'Next pattern',
  setAB: 'Set A, set B, clear',
  restart: 'Restart',
  nextSong: 'Next song',
};

/** "ArrowDown" is "Arrow Down". */
export function pedalKeyLabel(keyCode: string): string {
  return keyCode.replace(/([a-z])([A-Z\d])/g, '$1 $2');
}
