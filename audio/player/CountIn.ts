import type {AudioBufferSourceNode, AudioContext, AudioNode} from 'react-native-audio-api';
import {beatAt, type Beats, BEATS_PER_BAR, msOfBeat} from '../../records/beats';
import type {Agenda} from '../Agenda';

/** A bar of clicks that leads into a start. */
export interface Count {
  beatSec: number;
  /** From the first click until the song starts. */
  lengthSec: number;
}

/** A start this soon after a beat is on it. */
const ON_THE_BEAT_MS = 30;
const CLICK_SEC = 0.03;
const CLICK_LEVEL = 0.4;
/** The first click is the higher. */
const CLICK_HZ = [1760, 1320];
/** The phone frees a source only if it is still connected when it learns that it has stopped. */
const STOPPED_SEC = 0.2;

/** The count that leads into the first beat from `fromMs` on, at the tempo of the bar from there. */
export function countBefore(beats: Beats, fromMs: number, rate: number): Count {
  const beat = Math.ceil(beatAt(beats, fromMs - ON_THE_BEAT_MS));
  const beatMs = msOfBeat(beats, beat);
  const barSec = (msOfBeat(beats, beat + BEATS_PER_BAR) - beatMs) / 1000 / rate;
  return {beatSec: barSec / BEATS_PER_BAR, lengthSec: barSec - (beatMs - fromMs) / 1000 / rate};
}

function click(hz: number, sampleRate: number): Float32Array {
  return new Float32Array(Math.round(CLICK_SEC * sampleRate)).map((_, i, {length}) => {
    return CLICK_LEVEL * (1 - i / length) ** 3 * Math.sin((2 * Math.PI * hz * i) / sampleRate);
  });
}

/** Plays counts, one at a time. */
export class CountIn {
  private clicks: Float32Array[] | undefined;
  private source: AudioBufferSourceNode | null = null;

  constructor(
    private readonly context: AudioContext,
    private readonly agenda: Agenda,
  ) {}

  play({beatSec}: Count, atSec: number, output: AudioNode): void {
    const {context} = this;
    const {sampleRate} = context;
    const [high, low] = (this.clicks ??= CLICK_HZ.map(hz => click(hz, sampleRate)));
    const startOf = (beat: number): number => Math.round(beat * beatSec * sampleRate);
    const buffer = context.createBuffer(1, startOf(BEATS_PER_BAR - 1) + low.length, sampleRate);
    const samples = buffer.getChannelData(0);
    for (let beat = 0; beat < BEATS_PER_BAR; beat++) {
      samples.set(beat === 0 ? high : low, startOf(beat));
    }
    this.stop();
    this.source = context.createBufferSource();
    this.source.buffer = buffer;
    this.source.connect(output);
    this.source.start(atSec);
  }

  stop(): void {
    const {source} = this;
    if (source) {
      this.source = null;
      source.stop();
      this.agenda.after(STOPPED_SEC, () => source.disconnect());
    }
  }
}
