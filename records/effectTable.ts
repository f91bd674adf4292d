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
export type Unit = 'sec' | 'ms' | 'hz' | 'pct' | 'db' | 'dbSpan' | 'ratio' | 'q';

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

export interface EffectInfo {
  name: string;
  /** What a bassist uses it for, in one line. */
  purpose: string;
  /** Only for an effect that can sync: the parameter that has no say in each case. */
  outOfPlay?: {synced: string; manual: string};
  params: Record<string, Param>;
}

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

export const EFFECTS = {
  reverb: {
    name: 'Reverb',
    purpose: 'Puts a dry track in a room, so that it sits with your amp.',
    params: {
      decaySec: range('Decay', 'sec', [0.3, 3], 1.5, 'log'),
      preDelayMs: range('Pre-delay', 'ms', [0, 120], 20, 1),
      dampingHz: range('Damping', 'hz', [1000, 16000], 5000, 'log'),
      lowCutHz: lowCut(200),
      mixPct: mix(25),
    },
  },
  delay: {
    name: 'Delay',
    purpose: 'Synced, it turns the band’s hits into a subdivision to play against.',
    outOfPlay: {synced: 'timeMs', manual: 'beats'},
    params: {
      timeMs: range('Time', 'ms', [20, 2000], 375, 'log'),
      beats: {
        label: 'Note value',
        initial: 1,
        choices: [
          {value: 1 / 4, label: '1/16', spoken: 'Sixteenth note'},
          {value: 1 / 3, label: '1/8T', spoken: 'Eighth-note triplet'},
          {value: 1 / 2, label: '1/8', spoken: 'Eighth note'},
          {value: 3 / 4, label: '1/8D', spoken: 'Dotted eighth note'},
          {value: 1, label: '1/4', spoken: 'Quarter note'},
          {value: 2, label: '1/2', spoken: 'Half note'},
        ],
      },
      feedbackPct: range('Feedback', 'pct', [0, 90], 30, 1),
      toneHz: range('Tone', 'hz', [1000, 16000], 5000, 'log'),
      lowCutHz: lowCut(120),
      mixPct: mix(30),
    },
  },
  flanger: {
    name: 'Flanger',
    purpose: 'Synced, its sweep marks the bars, so that you feel the phrase.',
    outOfPlay: {synced: 'rateHz', manual: 'bars'},
    params: {
      rateHz: range('Rate', 'hz', [0.05, 5], 0.25, 'log'),
      bars: {
        label: 'Sweep',
        initial: 1,
        choices: [
          {value: 1 / 2, label: '½ bar', spoken: 'Half a bar'},
          {value: 1, label: '1 bar'},
          {value: 2, label: '2 bars'},
          {value: 4, label: '4 bars'},
        ],
      },
      delayMs: range('Delay', 'ms', [0.5, 5], 1, 'log'),
      depthMs: range('Depth', 'ms', [0, 5], 2, 0.1),
      feedbackPct: range('Feedback', 'pct', [-70, 70], 50, 1),
      lowCutHz: lowCut(150),
      mixPct: mix(70),
    },
  },
  eq: {
    name: 'Equalizer',
    purpose: 'Brings the recorded bass forward to learn it, or down to replace it.',
    params: {
      gain80Db: band('80 Hz'),
      gain250Db: band('250 Hz'),
      gain800Db: band('800 Hz'),
      gain2500Db: band('2.5 kHz'),
      gain6000Db: band('6 kHz'),
      outputDb: range('Output', 'db', [-12, 12], 0, 0.5),
    },
  },
  filter: {
    name: 'Filter',
    purpose: 'Leaves only the bass line to transcribe, or takes it out of a song.',
    params: {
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
  },
  chorus: {
    name: 'Chorus',
    purpose: 'Spreads the band to the sides and leaves the middle to you.',
    params: {
      rateHz: range('Rate', 'hz', [0.1, 5], 0.8, 'log'),
      delayMs: range('Delay', 'ms', [7, 30], 15, 'log'),
      depthMs: range('Depth', 'ms', [0, 6], 2.5, 0.1),
      widthPct: range('Width', 'pct', [0, 100], 70, 1),
      lowCutHz: lowCut(150),
      mixPct: mix(50),
    },
  },
  compressor: {
    name: 'Compressor',
    purpose: 'Evens out a song, so that quiet parts are not lost under your amp.',
    params: {
      thresholdDb: range('Threshold', 'db', [-60, 0], -18, 1),
      followsSong: {
        label: 'Threshold mode',
        initial: 0,
        choices: [
          {value: 0, label: 'Fixed', spoken: 'Fixed threshold'},
          {value: 1, label: 'Follow song', spoken: 'Threshold follows the song’s level'},
        ],
      },
      ratio: range('Ratio', 'ratio', [1, 20], 3, 'log'),
      attackMs: range('Attack', 'ms', [1, 50], 15, 'log'),
      releaseMs: range('Release', 'ms', [60, 1000], 200, 'log'),
      kneeDb: range('Knee', 'dbSpan', [0, 24], 6, 1),
      makeupDb: range('Make-up', 'db', [0, 24], 0, 0.5),
    },
  },
} satisfies Record<EffectKind, EffectInfo>;

export type ParamsOf<Kind extends EffectKind> = Record<
  keyof (typeof EFFECTS)[Kind]['params'],
  number
>;

export function infoOf(kind: EffectKind): EffectInfo {
  return EFFECTS[kind];
}

export function paramsOf(kind: EffectKind): [string, Param][] {
  return Object.entries(infoOf(kind).params);
}

export const EFFECT_NAMES = Object.fromEntries(
  EFFECT_KINDS.map(kind => [kind, EFFECTS[kind].name]),
) as Record<EffectKind, string>;
