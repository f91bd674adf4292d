// An interpreter cannot visit every sample of a song, and a picture does not need it to.
const PROBES_PER_BAR = 96;

/** The loudness of `bars` equal stretches between two frames, scaled so that the loudest is 1. */
export function waveformBars(
  channels: readonly Float32Array[],
  fromFrame: number,
  toFrame: number,
  bars: number,
): number[] {
  const framesPerBar = (toFrame - fromFrame) / bars;
  const levels = Array.from({length: bars}, (_, bar) => {
    let energy = 0;
    for (let probe = 0; probe < PROBES_PER_BAR; probe++) {
      // Uneven steps, so that the probes cannot fall in time with a note or a beat.
      const frame = Math.floor(fromFrame + (bar + ((probe * probe * 0.618034) % 1)) * framesPerBar);
      for (const samples of channels) {
        energy += (samples[frame] ?? 0) ** 2;
      }
    }
    return Math.sqrt(energy);
  });
  const loudest = Math.max(...levels) || 1;
  return levels.map(level => level / loudest);
}
