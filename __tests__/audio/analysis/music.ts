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

/** The nth hit at the nth of `times`. */
function struck(
  hitAt: (n: number) => Float32Array,
  times: number[],
  seconds: number,
  rate: number,
) {
  const out = new Float32Array(Math.round(seconds * rate));
  times.forEach((time, count) => {
    const at = Math.round(time * rate);
    hitAt(count)
      .subarray(0, out.length - at)
      .forEach((sample, n) => (out[at + n] += sample));
  });
  return out;
}

/** `hit` at `first`, and every `period` seconds after it. */
function repeated(hit: Float32Array, first: number, period: number, seconds: number, rate: number) {
  const times = Array.from(
    {length: Math.ceil((seconds - first) / period)},
    (_, n) => first + n * period,
  );
  return struck(() => hit, times, seconds, rate);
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

/** Each seed is another kit, with its own pitches and decays. */
function kit(seed: number, rate: number) {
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
  return {kick, snare, hat};
}

/** A rock beat. */
export function drums(bpm: number, seconds: number, seed = 1, rate = SAMPLE_RATE) {
  const {kick, snare, hat} = kit(seed, rate);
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

/** The seconds of `count` beats, whose tempo rises evenly from `bpm` by the share `speedUp`. */
export function beatTimes(bpm: number, count: number, {first = 0, speedUp = 0} = {}) {
  const times = [first];
  for (let n = 1; n < count; n++) {
    times.push(times[n - 1] + 60 / bpm / (1 + (speedUp * n) / count));
  }
  return times;
}

/** A note of A minor at each of `times`, left to ring. */
export function plucks(times: number[], {seed = 1, rate = SAMPLE_RATE} = {}) {
  const random = seededRandom(seed);
  const notes = [110, 130.81, 146.83, 164.81, 196, 220].map(hz =>
    sound(
      1.5,
      rate,
      t => 0.1 * (sine(hz, t) + sine(2 * hz, t) / 2 + sine(3 * hz, t) / 3) * Math.exp(-6 * t),
    ),
  );
  return struck(() => notes[Math.floor(notes.length * random())], times, times.at(-1)! + 1.5, rate);
}

/** A rock beat with a note on each of `times`, and hi-hats between them. */
export function band(times: number[], {seed = 1, rate = SAMPLE_RATE} = {}) {
  const {kick, snare, hat} = kit(seed, rate);
  const notes = plucks(times, {seed, rate});
  const eighths = times.flatMap((time, n) => (n ? [(times[n - 1] + time) / 2, time] : time));
  return mixed(
    notes,
    struck(n => (n % 2 ? snare : kick), times, notes.length / rate, rate),
    struck(() => hat, eighths, notes.length / rate, rate),
  );
}

/** Something like talk: hums that glide, of uneven lengths, with pauses for breath. */
export function syllables(seconds: number, seed: number) {
  const random = seededRandom(seed);
  const times = [];
  for (let time = 0; time < seconds; time += 0.12 + 0.25 * random() + (random() < 0.12 ? 0.4 : 0)) {
    times.push(time);
  }
  const syllable = () => {
    const [hz, length, level] = [100 + 60 * random(), 0.1 + 0.1 * random(), 0.1 + 0.2 * random()];
    return sound(
      length,
      SAMPLE_RATE,
      t => level * Math.sin((Math.PI * t) / length) * (((hz * t * (1 - t / 2)) % 1) - 0.5),
    );
  };
  return struck(syllable, times, seconds, SAMPLE_RATE);
}

export function analysed(channels: Float32Array[], sampleRate = SAMPLE_RATE, known?) {
  return finish(analyse({sampleRate, channels}, known));
}

/** What the sheet would say: a root and a mode, or that it is uncertain. */
export function keyShown({key}) {
  return key && key.confidence >= CONFIDENT ? `${key.keyRoot} ${key.mode}` : 'uncertain';
}
