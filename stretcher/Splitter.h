#pragma once

#include "Ring.h"
#include "Steadiness.h"

namespace stretcher {

/// Splits a part into held sound and moving sound, which add up to it.
class Splitter {
 public:
  explicit Splitter(double sampleRate)
      : fourier_(SHORT, HOP, 2), steadiness_(sampleRate), waiting_(DELAY + 1, spectraOf(fourier_)) {}

  Rings held, moving;

  /// The halves are silent before the frame `first`.
  void reset(Frame first, int firstChannel, int channels) {
    firstChannel_ = firstChannel;
    channels_ = channels;
    origin_ = first - SHORT + HOP;
    frame_ = 0;
    held.reset(first);
    moving.reset(first);
    steadiness_.reset();
  }

  /// Both halves are complete before this frame.
  Frame ready() const {
    return startOf(frame_ - DELAY);
  }

  Cost step(const Reader &reader) {
    Cost cost = analyse(reader);
    if (frame_ >= DELAY) {
      // Steadiness changes slowly, so one judgement serves two frames.
      if ((frame_ - DELAY) % 2 == 0) {
        cost += steadiness_.judge(reader, firstChannel_, channels_, ready() + SHORT / 2);
      }
      cost += split(reader);
    }
    ++frame_;
    return cost;
  }

 private:
  static constexpr int HOP = Steadiness::HOP, DELAY = Steadiness::REACH;

  Frame startOf(Frame frame) const {
    return origin_ + frame * HOP;
  }

  Spectra &spectraAt(Frame frame) {
    return waiting_[size_t(frame % (DELAY + 1))];
  }

  Cost analyse(const Reader &reader) {
    for (int c = 0; c < channels_; ++c) {
      reader.read(fourier_.samples(), firstChannel_ + c, startOf(frame_), SHORT);
      fourier_.forward(spectraAt(frame_)[c]);
    }
    steadiness_.add(spectraAt(frame_), channels_);
    return channels_ * fourier_.cost();
  }

  Cost split(const Reader &reader) {
    const Frame start = ready();
    for (int c = 0; c < channels_; ++c) {
      held[c].add(start, SHORT, fourier_.inverse(spectraAt(frame_ - DELAY)[c], steadiness_.mask()));
      float rest[HOP], taken[HOP];
      reader.read(rest, firstChannel_ + c, start, HOP);
      held[c].read(taken, start, HOP);
      for (int i = 0; i < HOP; i += 4) {
        store(rest + i, load(rest + i) - load(taken + i));
      }
      moving[c].add(start, HOP, rest);
    }
    return channels_ * fourier_.cost();
  }

  Fourier fourier_;
  Steadiness steadiness_;
  std::vector<Spectra> waiting_;
  int firstChannel_ = 0, channels_ = 0;
  Frame origin_ = 0, frame_ = 0;
};

} // namespace stretcher
