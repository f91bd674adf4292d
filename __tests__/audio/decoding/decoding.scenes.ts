import type {Samples, Track} from '../../../audio/contract';
import {createDeck} from '../../../audio/createDeck';
import {decodeSong} from '../../../audio/player/song';
import {DEFAULT_EFFECTS} from '../../../records/effectSlot';
import type {Rig} from '../../../tools/engine/rig';
import {between, rms, toDb} from '../support/measure';

const deckOn = (rig: Rig) => rig.keep(createDeck(rig.context, rig.agenda, {onEnded() {}}));

export interface Reading {
  /** Milliseconds, or the reason for a refusal. */
  measured: number | string;
  loaded: number | string;
  /** RMS of the song's last second. */
  endLevel: number;
}

export async function readFiles(rig: Rig, urls: string[]): Promise<Reading[]> {
  const deck = deckOn(rig);
  const readings = [];
  for (const url of urls) {
    const [measured, loaded] = [await deck.measure(url), await deck.load({url})].map(result =>
      result.ok ? result.durationMs : result.reason,
    );
    const end = deck.samples()?.channels[0].subarray(-rig.context.sampleRate);
    readings.push({measured, loaded, endLevel: end ? rms(end) : 0});
  }
  return readings;
}

export interface ToneJob {
  url: string;
  hz: number;
  level: number;
  sampleRate: number;
}

/** How each tone comes out, against a perfect one that starts with the file. */
export async function decodeTones(rig: Rig, jobs: ToneJob[]) {
  const results = [];
  for (const {url, hz, level, sampleRate} of jobs) {
    const decoded = await decodeSong({sampleRate} as Rig['context'], {url});
    if (!decoded.ok) {
      throw new Error(decoded.reason);
    }
    const [whole] = decoded.song.samples.channels;
    const from = sampleRate / 10;
    const middle = whole.subarray(from, 4 * from);
    const [inPhase, across] = [Math.sin, Math.cos].map(wave =>
      middle.map((_, i) => wave((2 * Math.PI * hz * (from + i)) / sampleRate)),
    );
    const [a, b] = [inPhase, across].map(
      wave => (2 * middle.reduce((sum, sample, i) => sum + sample * wave[i], 0)) / middle.length,
    );
    const rest = middle.map((sample, i) => sample - a * inPhase[i] - b * across[i]);
    results.push({
      gainDb: toDb(Math.hypot(a, b) / level),
      distortionDb: Math.max(-200, toDb((Math.SQRT2 * rms(rest)) / level)),
      delayFrames: (-Math.atan2(b, a) * sampleRate) / (2 * Math.PI * hz),
      frames: whole.length,
    });
  }
  return results;
}

export async function playThroughEffects(rig: Rig, urls: string[]) {
  const deck = deckOn(rig);
  deck.setEffects(DEFAULT_EFFECTS.map(slot => ({...slot, enabled: true})));
  for (const url of urls) {
    await deck.load({url});
    deck.play();
    await rig.advance(0.5);
  }
}

export interface Change {
  /** The name of a song, and how many times the loader may ask before it is no longer wanted. */
  loads: [name: string, wantedFor?: number][];
}

/** Plays `first` from 10 s, starts `loads` together, and plays on. */
export async function changeSong(
  rig: Rig,
  {tracks, first, loads}: Change & {tracks: Record<string, Track>; first: string},
) {
  const deck = deckOn(rig);
  const closed: string[] = [];
  const trackOf = (name: string): Track => ({...tracks[name], close: () => closed.push(name)});
  await deck.load(trackOf(first));
  const before = deck.samples() as Samples;
  deck.seek(10_000);
  deck.play();
  await rig.advance(0.3);
  const outcomes = await Promise.all(
    loads.map(([name, wantedFor = Infinity]) => deck.load(trackOf(name), () => wantedFor-- > 0)),
  );
  const wasFreedByLoad = before.isFreed === true;
  const positionMs = deck.positionMs();
  await rig.advance(0.7);
  return {
    outcomes: outcomes.map(outcome => (outcome.ok ? 'ok' : outcome.reason)),
    closed,
    positionMs,
    wasFreedByLoad,
    isFreed: before.isFreed === true,
    levelBefore: rms(between(before.channels[0], 10, 11)),
  };
}
