#pragma once

#include <cassert>

#include "basics.h"

namespace stretcher {

/// The latest stretch of a signal, addressed by frame. It is silent where nothing was added.
class Ring {
 public:
  /// `size` is a power of two.
  explicit Ring(int size) : samples_(size) {}

  void reset(Frame begin) {
    begin_ = end_ = begin;
  }

  void add(Frame from, int count, const float *samples) {
    pieces(end_, from + count, [](float *ring, Frame, int n) { std::fill_n(ring, n, 0.f); });
    end_ = std::max(end_, from + count);
    pieces(std::max(from, begin_), from + count, [&](float *ring, Frame at, int n) {
      sum(ring, samples + (at - from), n);
    });
  }

  void mixInto(float *samples, Frame from, int count) {
    assert(std::max(from, begin_) >= end_ - size());
    pieces(std::max(from, begin_), std::min(from + count, end_), [&](float *ring, Frame at, int n) {
      sum(samples + (at - from), ring, n);
    });
  }

  void read(float *samples, Frame from, int count) {
    std::fill_n(samples, count, 0.f);
    mixInto(samples, from, count);
  }

 private:
  Frame size() const {
    return Frame(samples_.size());
  }

  static void sum(float *to, const float *from, int count) {
    int i = 0;
    for (; i + 4 <= count; i += 4) {
      store(to + i, load(to + i) + load(from + i));
    }
    for (; i < count; ++i) {
      to[i] += from[i];
    }
  }

  template <class Visit>
  void pieces(Frame from, Frame to, Visit visit) {
    while (from < to) {
      const Frame index = from & (size() - 1);
      const Frame count = std::min(to - from, size() - index);
      visit(samples_.data() + index, from, int(count));
      from += count;
    }
  }

  Floats samples_;
  Frame begin_ = 0;
  Frame end_ = 0;
};

/// A ring for each channel of a part, long enough for all that a stretcher has under way.
struct Rings {
  void reset(Frame begin) {
    channels[0].reset(begin);
    channels[1].reset(begin);
  }

  Ring &operator[](int channel) {
    return channels[channel];
  }

  std::array<Ring, 2> channels{Ring(1 << 15), Ring(1 << 15)};
};

} // namespace stretcher
