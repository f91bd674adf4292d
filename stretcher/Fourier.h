#pragma once

#include <audioapi/libs/pffft/pffft.h>

#include <memory>

#include "basics.h"

namespace stretcher {

/// The bins below half the sample rate.
struct Spectrum {
  explicit Spectrum(int bins) : re(bins), im(bins) {}
  Floats re, im;
};

/// Windowed transforms of one size. Frames `hop` apart add up to the signal again.
class Fourier {
 public:
  /// The windows are powers of a sine: `taper` before the transform, and up to 4 in all after it.
  Fourier(int size, int hop, double taper)
      : size(size),
        bins(size / 2),
        hop(hop),
        setup_(pffft_new_setup(size, PFFFT_REAL), pffft_destroy_setup),
        memory_(
            static_cast<float *>(pffft_aligned_malloc(2 * size * sizeof(float))),
            pffft_aligned_free),
        before_(size),
        after_(size) {
    double sum = 0;
    for (int i = 0; i < size; ++i) {
      const double sine = std::sin(PI * (i + 0.5) / size);
      before_[i] = float(std::pow(sine, taper));
      after_[i] = float(std::pow(sine, 4 - taper));
      sum += double(before_[i]) * after_[i];
    }
    for (float &weight : after_) {
      weight *= float(hop / sum / size);
    }
    std::fill_n(memory_.get(), 2 * size, 0.f);
  }

  const int size, bins, hop;

  /// What `forward` takes, and `inverse` gives.
  float *samples() {
    return memory_.get();
  }

  void forward(Spectrum &spectrum) {
    float *data = weigh(before_);
    pffft_transform_ordered(setup_.get(), data, data, data + size, PFFFT_FORWARD);
    data[1] = 0; // the bin at half the sample rate
    for (int k = 0; k < bins; k += 4) {
      const Quad a = load(data + 2 * k), b = load(data + 2 * k + 4);
      store(&spectrum.re[k], __builtin_shufflevector(a, b, 0, 2, 4, 6));
      store(&spectrum.im[k], __builtin_shufflevector(a, b, 1, 3, 5, 7));
    }
  }

  /// Transforms the product of two spectra back.
  float *inverse(const Spectrum &a, const Spectrum &b) {
    float *data = samples();
    for (int k = 0; k < bins; k += 4) {
      const Quad re = load(&a.re[k]) * load(&b.re[k]) - load(&a.im[k]) * load(&b.im[k]);
      const Quad im = load(&a.re[k]) * load(&b.im[k]) + load(&a.im[k]) * load(&b.re[k]);
      store(data + 2 * k, __builtin_shufflevector(re, im, 0, 4, 1, 5));
      store(data + 2 * k + 4, __builtin_shufflevector(re, im, 2, 6, 3, 7));
    }
    data[1] = 0;
    pffft_transform_ordered(setup_.get(), data, data, data + size, PFFFT_BACKWARD);
    return weigh(after_);
  }

  /// Of one transform, with the work around it.
  Cost cost() const {
    return size / 400;
  }

 private:
  float *weigh(const Floats &window) {
    float *data = samples();
    for (int i = 0; i < size; i += 4) {
      store(data + i, load(data + i) * load(&window[i]));
    }
    return data;
  }

  std::unique_ptr<PFFFT_Setup, void (*)(PFFFT_Setup *)> setup_;
  std::unique_ptr<float, void (*)(void *)> memory_;
  Floats before_, after_;
};

/// A spectrum for each channel of a part.
using Spectra = std::array<Spectrum, 2>;

inline Spectra spectraOf(const Fourier &fourier) {
  return {Spectrum(fourier.bins), Spectrum(fourier.bins)};
}

/// The power in each bin, over the first `count` channels.
inline void powerOf(const Spectra &channels, int count, float *power) {
  for (size_t k = 0; k < channels[0].re.size(); k += 4) {
    Quad sum{};
    for (int c = 0; c < count; ++c) {
      const Quad re = load(&channels[c].re[k]), im = load(&channels[c].im[k]);
      sum += re * re + im * im;
    }
    store(power + k, sum);
  }
}

} // namespace stretcher
