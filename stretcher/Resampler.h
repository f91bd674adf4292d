#pragma once

#include "Ring.h"

namespace stretcher {

/// Reads a signal between its frames, through a windowed sinc.
class Resampler {
 public:
  static constexpr int TAPS = 48;

  Resampler() : table_((PHASES + 1) * TAPS) {
    for (int phase = 0; phase <= PHASES; ++phase) {
      for (int tap = 0; tap < TAPS; ++tap) {
        const double x = PI * (tap - (TAPS / 2 - 1) - double(phase) / PHASES), w = 2 * x / TAPS;
        const double nuttall = 0.355768 + 0.487396 * std::cos(w) + 0.144232 * std::cos(2 * w) + 0.012604 * std::cos(3 * w);
        table_[phase * TAPS + tap] = float(x == 0 ? 1 : nuttall * std::sin(x) / x);
      }
    }
  }

  /// Fills a block from the places `start`, `start + step` and so on. `step` is at most 2.
  void read(float *to, Ring &ring, double start, double step) const {
    if (step == 1) {
      ring.read(to, Frame(start), BLOCK);
      return;
    }
    float near[2 * BLOCK + TAPS];
    const double whole = std::floor(start);
    ring.read(near, Frame(whole) - (TAPS / 2 - 1), int(BLOCK * step) + TAPS);
    for (int i = 0; i < BLOCK; ++i) {
      const double place = (start - whole + i * step) * PHASES;
      const int index = int(place);
      const float *samples = near + index / PHASES, *taps = &table_[index % PHASES * TAPS];
      Quad early{}, late{};
      for (int tap = 0; tap < TAPS; tap += 4) {
        early += load(samples + tap) * load(taps + tap);
        late += load(samples + tap) * load(taps + TAPS + tap);
      }
      to[i] = total(early + (late - early) * float(place - index));
    }
  }

 private:
  static constexpr int PHASES = 128;

  Floats table_;
};

} // namespace stretcher
