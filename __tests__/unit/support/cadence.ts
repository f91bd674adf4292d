import {minorCadence} from '../../audio/support/music';

const channels = [minorCadence(98, 12)];

/** A file for the fake disk: A minor at 98 BPM, played `cents` sharper and so much faster. */
export const cadence = (cents = 0) => ({
  samples: {sampleRate: Math.round(48000 * 2 ** (cents / 1200)), channels},
});
