/** In the order of the Effects screen. The signal's order is the chain's business. */
export const EFFECT_KINDS = [
  'reverb',
  'delay',
  'flanger',
  'eq',
  'filter',
  'chorus',
  'compressor',
] as const;

export type EffectKind = (typeof EFFECT_KINDS)[number];
export type Unit = 'sec' | 'ms' | 'hz' | 'pct' | 'db' | 'ratio' | 'q';

export interface RangeParam {
  label: string;
  unit: Unit;
  min: number;
  max: number;
  initial: number;
  /** The slider's step, or 'log' for a logarithmic slider. */
  step: number | 'log';
}

export interface ChoiceParam {
  label: string;
  initial: number;
  choices: readonly {value: number; label: string; spoken?: string}[];
}

export type Param = RangeParam | ChoiceParam;

function range(
  label: string,
  unit: Unit,
  [min, max]: [number, number],
  initial: number,
  step: RangeParam['step'],
): RangeParam {
  return {label, unit, min, max, initial, step};
}

const lowCut = (initial: number): RangeParam => range('Low cut', 'hz', [20, 500], initial, 'log');
const mix = (initial: number): RangeParam => range('Mix', 'pct', [0, 100], initial, 1);
const band = (label: string): RangeParam => range(label, 'db', [-15, 15], 0, 0.5);

export const EFFECT_PARAMS = {
  reverb: {
    decaySec: range('Decay', 'sec', [0.3, 3], 1.5, 'log'),
    preDelayMs: range('Pre-delay', 'ms', [0, 120], 20, 1),
    dampingHz: range('Damping', 'hz', [1000, 16000], 5000, 'log'),
    lowCutHz: lowCut(200),
    mixPct: mix(25),
  },
  delay: {
    timeMs: range('Time', 'ms', [20, 2000], 375, 'log'),
    beats: {
      label: 'Note value',
      initial: 1,
      choices: [
        {value: 1 / 4, label: '1/16', spoken: 'Sixteenth note'},
        {value: 1 / 3, label: '1/8T', spoken: 'Eighth-note triplet'},
        {value: 1 / 2, label: '1/8', spoken: 'Eighth note'},
        {value: 3 / 4, label: '1/8·', spoken: 'Dotted eighth note'},
        {value: 1, label: '1/4', spoken: 'Quarter note'},
        {value: 2, label: '1/2', spoken: 'Half note'},
      ],
    },
    feedbackPct: range('Feedback', 'pct', [0, 90], 30, 1),
    toneHz: range('Tone', 'hz', [1000, 16000], 5000, 'log'),
    lowCutHz: lowCut(120),
    mixPct: mix(30),
  },
  flanger: {
    rateHz: range('Rate', 'hz', [0.05, 5], 0.25, 'log'),
    delayMs: range('Delay', 'ms', [0.5, 5], 1, 'log'),
    depthMs: range('Depth', 'ms', [0, 5], 2, 0.1),
    feedbackPct: range('Feedback', 'pct', [-70, 70], 50, 1),
    lowCutHz: lowCut(150),
    mixPct: mix(70),
  },
  eq: {
    gain80Db: band('80 Hz'),
    gain250Db: band('250 Hz'),
    gain800Db: band('800 Hz'),
    gain2500Db: band('2.5 kHz'),
    gain6000Db: band('6 kHz'),
    outputDb: range('Output', 'db', [-12, 12], 0, 0.5),
  },
  filter: {
    highPass: {
      label: 'Type',
      initial: 0,
      choices: [
        {value: 0, label: 'Low-pass'},
        {value: 1, label: 'High-pass'},
      ],
    },
    cutoffHz: range('Cutoff', 'hz', [20, 20000], 800, 'log'),
    q: range('Resonance', 'q', [0.5, 8], 0.71, 'log'),
    slopeDb: {
      label: 'Slope',
      initial: 24,
      choices: [
        {value: 12, label: '12 dB/oct', spoken: '12 decibels an octave'},
        {value: 24, label: '24 dB/oct', spoken: '24 decibels an octave'},
      ],
    },
  },
  chorus: {
    rateHz: range('Rate', 'hz', [0.1, 5], 0.8, 'log'),
    delayMs: range('Delay', 'ms', [7, 30], 15, 'log'),
    depthMs: range('Depth', 'ms', [0, 6], 2.5, 0.1),
    widthPct: range('Width', 'pct', [0, 100], 70, 1),
    lowCutHz: lowCut(150),
    mixPct: mix(50),
  },
  compressor: {
    thresholdDb: range('Threshold', 'db', [-60, 0], -18, 1),
    ratio: range('Ratio', 'ratio', [1, 20], 3, 'log'),
    attackMs: range('Attack', 'ms', [1, 50], 15, 'log'),
    releaseMs: range('Release', 'ms', [60, 1000], 200, 'log'),
    kneeDb: range('Knee', 'db', [0, 24], 6, 1),
    makeupDb: range('Make-up', 'db', [0, 24], 0, 0.5),
  },
} satisfies Record<EffectKind, Record<string, Param>>;

export type ParamsOf<Kind extends EffectKind> = Record<keyof (typeof EFFECT_PARAMS)[Kind], number>;

export function paramsOf(kind: EffectKind): [string, Param][] {
  return Object.entries<Param>(EFFECT_PARAMS[kind]);
}

export const EFFECT_NAMES: Record<EffectKind, string> = {
  reverb: 'Reverb',
  delay: 'Delay',
  flanger: 'Flanger',
  eq: 'Equalizer',
  filter: 'Filter',
  chorus: 'Chorus',
  compressor: 'Compressor',
};
