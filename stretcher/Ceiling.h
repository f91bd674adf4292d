#pragma once

#include "basics.h"

namespace stretcher {

using Block = std::array<std::array<float, BLOCK>, 2>;

/// Keeps sound within ±1, past which the phone crackles. A loud MP3 or a surround mix can pass that,
/// and turning phases undoes a master's limiting. Sound that stays within it is left as it is.
class Ceiling {
 public:
  void reset(const Block &first) {
    gain_ = allowed_ = allowedFor(first);
    hold_ = 0;
  }

  /// Turns `block` down as far as it, and the one that follows it, need.
  void apply(Block &block, const Block &next) {
    const float allowed = allowedFor(next), limit = std::min(allowed_, allowed);
    hold_ = limit < 1 && limit <= gain_ ? HOLD : std::max(0, hold_ - 1);
    const float goal = std::min(limit, hold_ > 0 ? gain_ : gain_ + RECOVERY);
    if (gain_ < 1 || goal < 1) {
      for (auto &channel : block) {
        for (int i = 0; i < BLOCK; ++i) {
          channel[i] *= gain_ + (goal - gain_) * ramp(float(i) / BLOCK);
        }
      }
    }
    gain_ = goal;
    allowed_ = allowed;
  }

 private:
  /// In blocks: longer than a cycle of a low B, which would otherwise be distorted.
  static constexpr int HOLD = 16;
  /// For each block: 3 dB in about half a second.
  static constexpr float RECOVERY = 0.0015f;

  static float allowedFor(const Block &block) {
    float peak = 0;
    for (const auto &channel : block) {
      for (const float sample : channel) {
        peak = std::max(peak, std::abs(sample));
      }
    }
    return peak > 1 ? 0.999f / peak : 1;
  }

  float gain_ = 1, allowed_ = 1;
  int hold_ = 0;
};

} // namespace stretcher
