// What the equalizer, filter and compressor do to a steady tone. Their graphs are built from the
// same sections, so a picture drawn from here shows what is heard.
import type {ParamsOf} from '../../records/effectTable';

/** One biquad. `q` is a plain ratio for every type, and shelves ignore it. */
interface Section {
  type: 'lowpass' | 'highpass' | 'lowshelf' | 'highshelf' | 'peaking';
  hz: number;
  q: number;
  gainDb: number;
}

const USUAL_SAMPLE_RATE = 48000;

export const fromDb = (db: number): number => 10 ** (db / 20);
export const toDb = (level: number): number => 20 * Math.log10(level);

export const EQ_BANDS = [
  {param: 'gain80Db', type: 'lowshelf', hz: 80, q: Math.SQRT1_2},
  {param: 'gain250Db', type: 'peaking', hz: 250, q: 1},
  {param: 'gain800Db', type: 'peaking', hz: 800, q: 1},
  {param: 'gain2500Db', type: 'peaking', hz: 2500, q: 1},
  {param: 'gain6000Db', type: 'highshelf', hz: 6000, q: Math.SQRT1_2},
] as const;

/** The Q of the section that a 24 dB slope adds: the lower of a four-pole Butterworth's two. */
export const STEEPENING_Q = 0.5412;

/** The Q of the filter's first section, such that either slope has a gain of `q` at the cutoff. */
export function resonantQ({q, slopeDb}: ParamsOf<'filter'>): number {
  return slopeDb === 24 ? q / STEEPENING_Q : q;
}

/** Web Audio's biquads are analogue prototypes on a warped frequency axis, and so is this. */
function sectionDb({type, hz, q, gainDb}: Section, atHz: number, sampleRate: number): number {
  const warp = (each: number): number => Math.tan(Math.PI * Math.min(each / sampleRate, 0.49999));
  const w = warp(atHz) / warp(hz);
  const a = fromDb(gainDb / 2);
  const db = (real: number, imaginary: number): number => toDb(Math.hypot(real, imaginary));
  const shelf = (Math.sqrt(a) * w) / Math.SQRT1_2;
  switch (type) {
    case 'lowpass':
      return -db(1 - w * w, w / q);
    case 'highpass':
      return db(w * w, 0) - db(1 - w * w, w / q);
    case 'peaking':
      return db(1 - w * w, (w * a) / q) - db(1 - w * w, w / (a * q));
    case 'lowshelf':
      return gainDb / 2 + db(a - w * w, shelf) - db(1 - a * w * w, shelf);
    case 'highshelf':
      return gainDb / 2 + db(1 - a * w * w, shelf) - db(a - w * w, shelf);
  }
}

export function eqResponseDb(
  params: ParamsOf<'eq'>,
  hz: number,
  sampleRate = USUAL_SAMPLE_RATE,
): number {
  return EQ_BANDS.reduce(
    (sum, band) => sum + sectionDb({...band, gainDb: params[band.param]}, hz, sampleRate),
    params.outputDb,
  );
}

export function filterResponseDb(
  params: ParamsOf<'filter'>,
  hz: number,
  sampleRate = USUAL_SAMPLE_RATE,
): number {
  const type = params.highPass ? 'highpass' : 'lowpass';
  const withQ = (q: number): number =>
    sectionDb({type, hz: params.cutoffHz, q, gainDb: 0}, hz, sampleRate);
  return withQ(resonantQ(params)) + (params.slopeDb === 24 ? withQ(STEEPENING_Q) : 0);
}

/** 0 up to 0, then a parabola for `width`, then a line of slope 1. */
export function softRamp(x: number, width: number): number {
  if (x <= 0) {
    return 0;
  }
  return x < width ? (x * x) / (2 * width) : x - width / 2;
}

/** Peak level out for a peak level in, make-up included. The knee is centred on the threshold. */
export function compressorOutputDb(params: ParamsOf<'compressor'>, inputDb: number): number {
  const {thresholdDb, ratio, kneeDb, makeupDb} = params;
  const excess = softRamp(inputDb - thresholdDb + kneeDb / 2, kneeDb);
  return inputDb - excess * (1 - 1 / ratio) + makeupDb;
}
