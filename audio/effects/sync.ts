import {BEATS_PER_BAR} from '../../records/beats';
import type {ParamsOf} from '../../records/effectTable';

/** A half note at 40 BPM and half speed. */
export const MAX_DELAY_MS = 6000;

/** `bpm` is the song's tempo times the speed, or null with sync off or no tempo known. */
export function delayTimeMs(params: ParamsOf<'delay'>, bpm: number | null): number {
  return bpm === null ? params.timeMs : Math.min(MAX_DELAY_MS, (60_000 / bpm) * params.beats);
}

export function beatsPerSweep({bars}: ParamsOf<'flanger'>): number {
  return bars * BEATS_PER_BAR;
}

export function flangerRateHz(params: ParamsOf<'flanger'>, bpm: number | null): number {
  return bpm === null ? params.rateHz : bpm / 60 / beatsPerSweep(params);
}
