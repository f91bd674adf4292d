// Synthetic songs whose key and tempo are known by construction.
import {analyse} from '../../../analysis/analyse';
import {CONFIDENT} from '../../../records/song';
import {finish} from '../../../tools/analyze/finish';
import {SAMPLE_RATE, seededRandom} from '../support/signals';

/** Am, Dm, E, Am and C, F, G, C, as MIDI notes. */
export const MINOR_CADENCE = [
  [57, 60, 64],
  [62, 65, 69],
  [64, 68, 71],
  [57, 60, 64],
];
export const MAJOR_CADENCE = [
  [60, 64, 67],
  [65, 69, 72],
  [67, 71, 74],
  [60, 64, 67],
];

const sine = (hz: number, time: number) => Math.sin(2 * Math.PI * hz * time);

function sound(seconds: number, rate: number, sampleAt: (time: number) => number) {
  return new Float32Array(Math.ceil(seconds * rate)).map((_, n) => sampleAt(n / rate));
}

/** `hit` at `first`, and every `period` seconds after it. */
function repeated(hit: Float32Array, first: number, period: number, seconds: number, rate: number) {
  const out = new Float32Array(Math.round(seconds * rate));
  for (let time = first; time < seconds; time += period) {
    const at = Math.round(time * rate);
    hit.subarray(0, out.length - at).forEach((sample, n) => (out[at + n] += sample));
  }
  return out;
}

export function mixed(...parts: Float32Array[]) {
  return parts.reduce((sum, part) => sum.map((sample, n) => sample + part[n]));
}

export function joined(...parts: Float32Array[]) {
  const out = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    out.set(part, at);
    at += part.length;
  }
  return out;
}

export function chords(
  cadence: number[][],
  {seconds = 8, chordSec = 2, semitones = 0, harmonics = 4, rate = SAMPLE_RATE} = {},
) {
  const wave = new Float32Array(4096).map((_, at) => {
    let sum = 0;
    for (let n = 1; n <= harmonics; n++) {
      sum += (0.05 * sine(n, at / 4096)) / n;
    }
    return sum;
  });
  const cycle = cadence.map(notes => {
    const [a, b, c] = notes.map(note => 4096 * 440 * 2 ** ((note + semitones - 69) / 12));
    return sound(
      chordSec,
      rate,
      t => wave[(a * t) & 4095] + wave[(b * t) & 4095] + wave[(c * t) & 4095],
    );
  });
  return repeated(joined(...cycle), 0, cadence.length * chordSec, seconds, rate);
}

export const CLICKS = {
  impulse: () => Float32Array.of(0.8),
  beep: (rate: number) => sound(0.02, rate, time => 0.5 * sine(1000, time) * Math.exp(-time * 200)),
  tick(rate: number) {
    const random = seededRandom(3);
    return sound(0.005, rate, () => random() - 0.5);
  },
  knock: (rate: number) => sound(0.25, rate, time => 0.5 * sine(440, time) * Math.exp(-time * 30)),
};

export function clicks(bpm: number, seconds: number, click = CLICKS.beep, rate = SAMPLE_RATE) {
  return repeated(click(rate), 0.1, 60 / bpm, seconds, rate);
}

/** A rock beat. Each seed is another kit, with its own pitches and decays. */
export function drums(bpm: number, seconds: number, seed = 1, rate = SAMPLE_RATE) {
  const random = seededRandom(seed);
  const hiss = () => 2 * random() - 1;
  const [kickHz, snareHz, decay] = [45 + 30 * random(), 160 + 80 * random(), 10 + 25 * random()];
  const kick = sound(
    0.4,
    rate,
    t => 0.6 * sine(kickHz, t + 0.02 * (1 - Math.exp(-40 * t))) * Math.exp(-decay * t),
  );
  const snare = sound(
    0.3,
    rate,
    t => 0.25 * (sine(snareHz, t) + hiss()) * Math.exp(-1.5 * decay * t),
  );
  const hat = sound(0.06, rate, t => 0.05 * (hiss() - hiss()) * Math.exp(-80 * t));
  const beat = 60 / bpm;
  return mixed(
    repeated(kick, 0, 2 * beat, seconds, rate),
    repeated(snare, beat, 2 * beat, seconds, rate),
    repeated(hat, 0, beat / 2, seconds, rate),
  );
}

/** Drums and a cadence in A minor, a chord to a bar. */
export function song(bpm: number, seconds: number, rate = SAMPLE_RATE) {
  return mixed(
    drums(bpm, seconds, 1, rate),
    chords(MINOR_CADENCE, {seconds, chordSec: 240 / bpm, rate}),
  );
}

export function analysed(channels: Float32Array[], sampleRate = SAMPLE_RATE, known?) {
  return finish(analyse({sampleRate, channels}, known));
}

/** What the sheet would say: a root and a mode, or that it is uncertain. */
export function keyShown({key}) {
  return key && key.confidence >= CONFIDENT ? `${key.keyRoot} ${key.mode}` : 'uncertain';
}
