import FFT from 'fft.js';

/** Gives the power in each bin of the windowed samples at `from`. The array is reused. */
export type Spectrum = (samples: Float32Array, from: number) => Float64Array;

export function hann(size: number): Float64Array {
  return new Float64Array(size).map((_, n) => Math.sin((Math.PI * n) / size) ** 2);
}

export function spectrumOf(window: Float64Array): Spectrum {
  const size = window.length;
  const fft = new FFT(size);
  const windowed = new Float64Array(size);
  const complex = new Float64Array(2 * size);
  const power = new Float64Array(size / 2);
  return (samples, from) => {
    for (let n = 0; n < size; n++) {
      windowed[n] = samples[from + n] * window[n];
    }
    fft.realTransform(complex, windowed);
    for (let bin = 0, n = 0; n < size; bin++) {
      const real = complex[n++];
      const imaginary = complex[n++];
      power[bin] = real * real + imaginary * imaginary;
    }
    return power;
  };
}
