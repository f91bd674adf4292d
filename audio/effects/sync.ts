import type {ParamsOf} from '../../records/effectTable';

/** `bpm` is the song's tempo times the speed, or null with sync off or no tempo known. */
export function delayTimeMs(params: ParamsOf<'delay'>, bpm: number | null): number {
  return bpm === null ? params.timeMs : (60_000 / bpm) * params.beats;
}

/** A synced flanger sweeps once in four beats. */
export function flangerRateHz(params: ParamsOf<'flanger'>, bpm: number | null): number {
  return bpm === null ? params.rateHz : bpm / 60 / 4;
}
