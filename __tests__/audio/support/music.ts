import {signal} from './signals';

// Am, Dm, E, Am, each with its root in the bass.
const CHORDS = [
  [45, 57, 60, 64],
  [50, 57, 62, 65],
  [40, 56, 59, 64],
  [45, 57, 60, 64],
];

/** A song in A minor: a chord struck on every beat, and a new one every bar. */
export function minorCadence(bpm: number, seconds: number) {
  return signal(seconds, t => {
    const beats = (t * bpm) / 60;
    const sinceStruck = ((beats % 1) * 60) / bpm;
    let sum = 0;
    for (const midi of CHORDS[Math.floor(beats / 4) % 4]) {
      const phase = 2 * Math.PI * 440 * 2 ** ((midi - 69) / 12) * sinceStruck;
      sum += Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(3 * phase) / 4;
    }
    return 0.1 * sum * Math.exp(-4 * sinceStruck);
  });
}
