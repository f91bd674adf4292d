#pragma once

#include <cassert>

#include "Reader.h"

namespace stretcher {

struct Attack {
  Frame at;
  /// How far the lower two bands leap, from 0 to 1.
  float weight;
};

/// Finds where notes and hits begin: where the power in four bands leaps over what came just before.
class Attacks {
 public:
  explicit Attacks(double sampleRate) {
    const double centresHz[] = {90, 500, 2500, 10000};
    for (int band = 0; band < 4; ++band) {
      const double turn = 2 * PI * centresHz[band] / sampleRate, width = std::sin(turn);
      gain_[band] = float(width / (1 + width));
      back1_[band] = float(2 * std::cos(turn) / (1 + width));
      back2_[band] = float((width - 1) / (1 + width));
    }
  }

  /// Looks for attacks from the frame `first` on.
  void reset(Frame first) {
    first_ = first;
    cell_ = first / CELL - SPAN - HOLD;
    filters_ = {};
    powers_ = levels_ = {};
    best_ = 0;
    count_ = 0;
  }

  /// Every attack before this frame has been found.
  Frame known() const {
    return (cell_ - 2 * SPAN) * CELL - APART;
  }

  /// Only the latest are kept: more than a stretcher looks at.
  int64_t count() const {
    return count_;
  }

  const Attack &operator[](int64_t n) const {
    assert(n < count_ && n >= count_ - KEPT);
    return found_[n % KEPT];
  }

  Cost step(const Reader &reader) {
    float mix[STEP] = {}, one[STEP];
    for (int channel = 0; channel < reader.channels(); ++channel) {
      reader.read(one, channel, cell_ * CELL, STEP);
      for (int i = 0; i < STEP; i += 4) {
        store(mix + i, load(mix + i) + load(one + i));
      }
    }
    for (int i = 0; i < STEP; i += CELL) {
      measure(mix + i);
      judge();
      ++cell_;
    }
    return 12;
  }

 private:
  static constexpr int CELL = 32, STEP = 1024, KEPT = 128, CELLS = 128;
  /// In cells: a level is taken over SPAN, and compared with the highest in the HOLD before it.
  static constexpr int SPAN = 8, HOLD = 40;
  /// In frames: of two attacks closer than this, the stronger counts.
  static constexpr int APART = 1500;
  /// The leaps of the four bands, multiplied, must pass this.
  static constexpr float LEAP = 4;

  static Quad &at(std::array<Quad, CELLS> &cells, Frame cell) {
    return cells[cell & (CELLS - 1)];
  }

  void measure(const float *samples) {
    auto [a1, a2, b1, b2] = filters_;
    const auto bandPass = [this](Quad in, Quad &first, Quad &second) {
      const Quad out = gain_ * in + first;
      first = back1_ * out + second;
      second = back2_ * out - gain_ * in;
      return out;
    };
    Quad power{};
    for (int i = 0; i < CELL; ++i) {
      // A trace of sound keeps the filters clear of slow, denormal numbers.
      const float trace = i & 2 ? 1e-9f : -1e-9f;
      const Quad out = bandPass(bandPass(Quad{} + (samples[i] + trace), a1, a2), b1, b2);
      power += out * out + 1e-20f;
    }
    filters_ = {a1, a2, b1, b2};
    at(powers_, cell_) = power;
    Quad level{};
    for (int n = 0; n < SPAN; ++n) {
      level += at(powers_, cell_ - n);
    }
    at(levels_, cell_) = level;
  }

  Quad highest(Frame lastCell, int count) {
    Quad level{};
    for (int n = 0; n < count; ++n) {
      level = most(level, at(levels_, lastCell - n));
    }
    return level;
  }

  /// How far the power rises from the 2 ms before a cell to the 2 ms from it on.
  Quad edgeAt(Frame cell) {
    Quad rise{};
    for (int n = 0; n < 3; ++n) {
      rise += at(powers_, cell + n) - at(powers_, cell - 1 - n);
    }
    return most(rise, Quad{});
  }

  /// Of the level that ends one span ago.
  void judge() {
    const Quad after = at(levels_, cell_ - SPAN), before = highest(cell_ - 2 * SPAN, HOLD);
    // A band far under the rest, or near silence, says nothing. Looking ahead holds this floor
    // still while a hit comes in out of silence, which would otherwise be placed early.
    const float floor = 1e-4f * total(highest(cell_, SPAN + 1)) + 1e-6f;
    const Quad leap = most((after + floor) / (before + floor), Quad{} + 1);
    const float low = leap[0] * leap[1], high = leap[2] * leap[3];
    // Where the band is not quite together, what lands on time is the sharpest edge in the treble.
    const Quad edge = edgeAt(cell_ - 2 * SPAN + 1);
    const float strength = std::sqrt(std::sqrt(low) * high) * (0.2f * edge[2] + edge[3] + 1e-9f);
    const Frame frame = (cell_ - 2 * SPAN + 1) * CELL;
    if (best_ > 0 && frame >= candidate_.at + APART) {
      found_[count_++ % KEPT] = candidate_;
      best_ = 0;
    }
    if (frame >= first_ && low * high > LEAP && strength > best_) {
      best_ = strength;
      candidate_ = {frame + CELL / 2, std::clamp((std::log2(low) - 1) / 4, 0.f, 1.f)};
    }
  }

  Quad gain_{}, back1_{}, back2_{};
  std::array<Quad, 4> filters_{};
  std::array<Quad, CELLS> powers_{}, levels_{};
  Frame first_ = 0, cell_ = 0;
  Attack candidate_{};
  float best_ = 0;
  std::array<Attack, KEPT> found_{};
  int64_t count_ = 0;
};

} // namespace stretcher
