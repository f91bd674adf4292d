import type {Pulse} from './pulse';

export function tempoOfPulse({likeness, lagsPerSec}: Pulse, knownBpm?: number): number | null {
  const at = (lag: number): number => {
    const whole = Math.floor(lag);
    return likeness[whole] + (likeness[whole + 1] - likeness[whole]) * (lag - whole) || 0;
  };
  let [best, bpm] = [0.1, 0];
  for (let each = 60; each <= 200.5; each *= 1.001) {
    const lag = (60 * lagsPerSec) / each;
    const score =
      (2 * at(lag) + at(2 * lag) + at(4 * lag)) * Math.exp(-0.5 * Math.log2(each / 120) ** 2);
    if (score > best) {
      [best, bpm] = [score, each];
    }
  }
  if (knownBpm && [0.5, 1, 2].some(factor => Math.abs((bpm * factor) / knownBpm - 1) < 0.02)) {
    return knownBpm;
  }
  return bpm || null;
}
