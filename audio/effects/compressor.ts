import type {AudioNode, GainNode} from 'react-native-audio-api';
import type {ParamsOf} from '../../records/effectTable';
import {fromDb, softRamp} from './curves';
import {
  decibelsOver,
  Follower,
  FULL_DB,
  louderSide,
  shaper,
  TABLE_SPAN,
  turnDown,
} from './dynamics';
import type {Effect} from './effect';
import type {Nodes} from './Nodes';
import {Probe} from './Probe';

export interface Compressor extends Effect<ParamsOf<'compressor'>> {
  /** Carries the gain reduction, as a fraction of FULL_DB. */
  readonly reductionProbe: Probe;
}

/** The equalizer can send far more than full scale, and curves stop at 1. */
const HEADROOM = 128;
const HARD_KNEE_DB = 0.05;
/** A leap of threshold or ratio can move the gain by 40 dB. */
const CURVE_GLIDE = {overSec: 0.03};
/** Make-up must not arrive before the reduction that it makes up for. */
const MAKEUP_GLIDE_SEC = 0.06;
const WARM_UP_SEC = 0.08;
/** More than this is too big a step for the stage's fade, so the rest follows by gliding. */
const ENTRY_MAKEUP_DB = 12;

/** Two runs of all-passes whose outputs are 90° apart, within 2.4° from 28 Hz to 16 kHz. */
const QUADRATURE = [
  [
    {hz: 415.8, q: 0.03121},
    {hz: 500.6, q: 0.304},
  ],
  [
    {hz: 1773.4, q: 0.03121},
    {hz: 1475.1, q: 0.304},
  ],
];
/** Four rectified sines of amplitude 1, 45° apart, add up to this within 0.6 dB. */
const PHASE_SUM = 2.58;

/**
 * Each channel's amplitude, times PHASE_SUM / HEADROOM. One rectifier falls to zero twice a cycle,
 * and a gain that follows it distorts a bass note; with four phases, one is always near its crest.
 */
function amplitude(nodes: Nodes, input: AudioNode): GainNode {
  const [cosine, sine] = QUADRATURE.map(sections => {
    const run = sections.map(({hz, q}) => {
      const section = nodes.biquad('allpass');
      nodes.set(section.frequency, hz);
      nodes.set(section.Q, q);
      return section;
    });
    return nodes.wire(input, nodes.bus(1 / HEADROOM), ...run, nodes.bus());
  });
  const sum = nodes.bus();
  for (const parts of [
    [cosine],
    [sine],
    [cosine, sine],
    [cosine, nodes.wire(sine, nodes.bus(-1))],
  ]) {
    const phase = nodes.bus(1 / Math.sqrt(parts.length));
    parts.forEach(part => nodes.wire(part, phase));
    nodes.wire(phase, shaper(nodes, Math.abs), sum);
  }
  return sum;
}

/** A feed-forward peak compressor. The louder channel sets the gain of both. */
export function buildCompressor(nodes: Nodes, input: AudioNode): Compressor {
  const level = louderSide(nodes, amplitude(nodes, input));
  const intoKnee = decibelsOver(nodes, level, 1);

  // With v the way through a knee of width w, the excess over the threshold is w (v − bow(v)).
  const [perWidth, lessWidth, excess] = [nodes.mono(), nodes.mono(), nodes.mono()];
  const bow = shaper(nodes, v => Math.max(0, v) - softRamp(v, 1), 129);
  nodes.wire(intoKnee, excess);
  nodes.wire(intoKnee, perWidth, bow, lessWidth, excess);

  const follower = new Follower(nodes, excess);
  const [reduction, output] = [nodes.mono(), nodes.bus()];
  nodes.wire(follower.output, reduction);
  nodes.wire(turnDown(nodes, input, reduction), output);

  let isWaking = false;

  return {
    output,
    reductionProbe: new Probe(nodes, reduction, output, {fftSize: 32}),
    warmUpSec: WARM_UP_SEC,
    wake(): void {
      follower.forget();
      isWaking = true;
    },
    update(params, {levelDb}): void {
      const kneeDb = Math.max(HARD_KNEE_DB, params.kneeDb);
      const kneeStart = fromDb(params.thresholdDb + params.followsSong * levelDb - kneeDb / 2);
      const pace = isWaking ? {} : CURVE_GLIDE;
      nodes.glide(level.gain, HEADROOM / (PHASE_SUM * TABLE_SPAN * kneeStart), pace);
      nodes.glide(perWidth.gain, FULL_DB / kneeDb);
      nodes.glide(lessWidth.gain, -kneeDb / FULL_DB);
      follower.setTimes(params.attackMs, params.releaseMs);
      nodes.glide(reduction.gain, 1 - 1 / params.ratio, pace);
      if (isWaking) {
        nodes.set(output.gain, fromDb(Math.min(params.makeupDb, ENTRY_MAKEUP_DB)));
      }
      const afterSec = isWaking ? WARM_UP_SEC : 0;
      nodes.glide(output.gain, fromDb(params.makeupDb), {overSec: MAKEUP_GLIDE_SEC, afterSec});
      isWaking = false;
    },
  };
}
