#pragma once

#include "Fourier.h"
#include "Reader.h"

namespace stretcher {

/// The two window lengths. The long one parts the partials of a low B, and the short one follows a
/// singer's vibrato.
constexpr int LONG = 6144, SHORT = 1536;

/// Judges, band by band, which window suits the sound: the one that gathers its power into fewer
/// bins. That is the long one for held notes, and the short one for hits, slides and vibrato.
class Steadiness {
 public:
  static constexpr int BINS = SHORT / 2, HOP = SHORT / 4;
  /// The short frames on each side of the one that is judged.
  static constexpr int REACH = 4;

  explicit Steadiness(double sampleRate)
      : fourier_(LONG, LONG, 2),
        spectra_(spectraOf(fourier_)),
        longPower_(fourier_.bins),
        shortPowers_(FRAMES, Floats(BINS)),
        ofLong_(BINS + 2 * EDGE),
        ofShort_(BINS + 2 * EDGE),
        bias_(BINS),
        share_(BINS),
        mask_(BINS) {
    for (int k = 0; k < BINS; ++k) {
      // Noise is a tie, and goes to the short window. The lowest notes always need the long one.
      bias_[k] = 1.7f * ramp(float((k * sampleRate / SHORT - 250) / 150));
    }
    float sum = 0;
    for (int n = 0; n < FRAMES; ++n) {
      sum += weights_[n] = float(std::pow(std::cos(PI * (n - REACH) * HOP / LONG), 8));
    }
    for (float &weight : weights_) {
      weight /= sum;
    }
  }

  void reset() {
    frames_ = 0;
    isFresh_ = true;
  }

  /// Takes the next short frame.
  void add(const Spectra &spectra, int channels) {
    powerOf(spectra, channels, shortPowers_[frames_++ % FRAMES].data());
  }

  /// Judges the frame that was added `REACH` frames ago, which is centred on `centre`.
  Cost judge(const Reader &reader, int firstChannel, int channels, Frame centre) {
    measureLong(reader, firstChannel, channels, centre);
    measureShort();
    for (int k = 0; k < BINS; k += 4) {
      Quad forLong = Quad{} + 1e-18f, forShort{};
      for (int offset = -BAND; offset <= BAND; ++offset) {
        const float weight = float(BAND + 1 - std::abs(offset));
        forLong += weight * load(&ofLong_[EDGE + k + offset]);
        forShort += weight * load(&ofShort_[EDGE + k + offset]);
      }
      const Quad now = forLong / (forLong + load(&bias_[k]) * forShort);
      // Slow to change its mind, since each change costs a note its phase, but a hit cannot wait.
      const Quad share = isFresh_ ? now : least(0.7f * load(&share_[k]) + 0.3f * now, now + 0.2f);
      store(&share_[k], share);
      // Nearly all or nothing: sound that is shared out comes back out of phase with itself.
      store(&mask_.re[k], least(Quad{} + 1, most(Quad{}, (share - 0.5f) * 24 + 0.5f)));
    }
    isFresh_ = false;
    return channels * fourier_.cost() + 5;
  }

  /// 1 where the long window suits, and 0 where the short one does.
  const Spectrum &mask() const {
    return mask_;
  }

 private:
  static constexpr int FRAMES = 2 * REACH + 1, BAND = 5, EDGE = 8;
  static_assert(LONG == 4 * SHORT);

  // Both measures are the mean square of the power, scaled so that they agree on noise.

  void measureLong(const Reader &reader, int firstChannel, int channels, Frame centre) {
    for (int c = 0; c < channels; ++c) {
      reader.read(fourier_.samples(), firstChannel + c, centre - LONG / 2, LONG);
      fourier_.forward(spectra_[c]);
    }
    powerOf(spectra_, channels, longPower_.data());
    for (int k = 1; k < BINS; ++k) {
      const Quad power = load(&longPower_[4 * k - 2]) + 1e-12f;
      ofLong_[EDGE + k] = total(power * power) / 64;
    }
  }

  void measureShort() {
    for (int k = 0; k < BINS; k += 4) {
      Quad sum{};
      for (int ago = 0; ago < std::min<int64_t>(FRAMES, frames_); ++ago) {
        const Quad power = load(&shortPowers_[(frames_ - 1 - ago) % FRAMES][k]) + 1e-12f;
        sum += weights_[ago] * power * power;
      }
      store(&ofShort_[EDGE + k], sum);
    }
  }

  Fourier fourier_;
  Spectra spectra_;
  Floats longPower_;
  std::vector<Floats> shortPowers_;
  Floats ofLong_, ofShort_, bias_, share_;
  Spectrum mask_;
  std::array<float, FRAMES> weights_{};
  int64_t frames_ = 0;
  bool isFresh_ = true;
};

} // namespace stretcher
