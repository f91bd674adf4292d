// What a test asks of the chain, as plain data that can travel to Chromium.
import {cleanParams, type EffectSlot} from '../../../records/effectSlot';
import {type EffectKind, type Param, paramsOf} from '../../../records/effectTable';
import {impulse, noise, signal} from '../support/signals';

export interface Input {
  /** A number is a tone's frequency. */
  sound: 'impulse' | 'noise' | 'infinite' | 'nan' | number;
  seconds: number;
  level?: number;
  atSec?: number;
}

export interface Step {
  atSec?: number;
  slots?: EffectSlot[];
  bpm?: number | null;
  /** The song jumps to this beat. */
  beat?: number;
  clear?: boolean;
  paused?: boolean;
  /** On the phone: its commands land just after a pull that they did not see. */
  overtaken?: boolean;
  /** On the phone, which queues differently while suspended. */
  context?: 'suspend' | 'resume';
}

export interface Script {
  inputs: Input[];
  steps: Step[];
  seconds: number;
  /** On the phone. */
  pullFrames?: number;
}

const EDGE_SEC = 0.03;

/** A tone fades in and out, so that any click is the chain's. */
export function inputSamples({sound, seconds, level = 0.25}: Input) {
  if (sound === 'infinite' || sound === 'nan') {
    const samples = noise(seconds, level);
    samples.set([Infinity, -Infinity, 3e38, sound === 'nan' ? NaN : 0], 1000);
    return samples;
  }
  if (typeof sound === 'string') {
    return sound === 'noise' ? noise(seconds, level) : impulse(seconds, 0, level);
  }
  return signal(seconds, time => {
    const edge = Math.min(1, time / EDGE_SEC, (seconds - time) / EDGE_SEC);
    return level * Math.sin((edge * Math.PI) / 2) ** 2 * Math.sin(2 * Math.PI * sound * time);
  });
}

export function on(kind: EffectKind, params = {}, bpmSync = false): EffectSlot {
  return {kind, enabled: true, params: cleanParams(kind, params), bpmSync};
}

export const off = (slot: EffectSlot) => ({...slot, enabled: false});

/** The value at `position`, from 0 to 1, along a control. */
export function valueAt(param: Param, position: number) {
  if ('choices' in param) {
    return param.choices[Math.round(position * (param.choices.length - 1))].value;
  }
  const {min, max, step} = param;
  return step === 'log' ? min * (max / min) ** position : min + (max - min) * position;
}

export function paramsAt(kind: EffectKind, position: () => number) {
  return Object.fromEntries(
    paramsOf(kind).map(([name, param]) => [name, valueAt(param, position())]),
  );
}

/** SEEDS=20 runs seeds 1 to 20 in place of the usual few, and SEEDS=7,9 or SEEDS=7, those named. */
export function seedsOr(usual: number[]) {
  const asked = process.env.SEEDS;
  if (!asked) {
    return usual;
  }
  return asked.includes(',')
    ? asked.split(',').filter(Boolean).map(Number)
    : Array.from({length: Number(asked)}, (_, i) => i + 1);
}
