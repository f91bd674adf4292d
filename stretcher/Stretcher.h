#pragma once

#include "Resampler.h"
#include "Splitter.h"
#include "Vocoder.h"

namespace stretcher {

/// Changes the speed and pitch of a reader's line. It stretches by pitch over rate, then resamples.
/// Band and bass are stretched apart around the same attacks, so that the bass can be muted at once.
class Stretcher {
 public:
  Stretcher(const Reader &reader, double sampleRate)
      : reader_(reader), attacks_(sampleRate), parts_{Part(sampleRate), Part(sampleRate)} {}

  /// Output is wanted from the frame `first` on.
  void reset(Frame first, double rate, double pitch) {
    const double speed = rate / pitch;
    const int channels = std::min(2, reader_.channels());
    const Frame begin = Frame(double(first) * pitch) - Resampler::TAPS;
    const Frame songBegin = Frame(double(begin) * speed) - LONG / 2;
    pitch_ = pitch;
    partCount_ = (reader_.channels() + 1) / 2;
    attacks_.reset(songBegin);
    for (int n = 0; n < partCount_; ++n) {
      Part &part = parts_[n];
      part.splitter.reset(songBegin, 2 * n, channels);
      part.held.reset(begin, channels, speed, pitch);
      part.moving.reset(begin, channels, speed, pitch);
      part.out.reset(begin);
    }
  }

  /// Blocks that end before this frame can be read.
  Frame ready() const {
    return Frame(std::floor(double(parts_[slowest()].ready() - Resampler::TAPS) / pitch_));
  }

  /// Does a small piece of the work that is needed soonest. The output does not depend on when.
  Cost step() {
    Part &part = parts_[slowest()];
    const bool isHeld = part.held.ready() <= part.moving.ready();
    Vocoder &vocoder = isHeld ? part.held : part.moving;
    if (attacks_.known() < vocoder.attacksNeeded()) {
      return attacks_.step(reader_);
    }
    if (part.splitter.ready() < vocoder.inputNeeded(attacks_)) {
      return part.splitter.step(reader_);
    }
    return vocoder.step(isHeld ? part.splitter.held : part.splitter.moving, part.out);
  }

  void read(float *block, int channel, Frame from) {
    resampler_.read(block, parts_[channel / 2].out[channel % 2], double(from) * pitch_, pitch_);
  }

 private:
  struct Part {
    explicit Part(double sampleRate) : splitter(sampleRate) {}

    Frame ready() const {
      return std::min(held.ready(), moving.ready());
    }

    Splitter splitter;
    // Only attacks with low notes in them bend the held sound's time.
    Vocoder held{{.size = LONG, .hop = LONG / 6, .taper = 1.4, .zone = {0, 2200}, .copiesAttacks = false}};
    Vocoder moving{{.size = SHORT, .hop = SHORT / 4, .taper = 2, .zone = {SHORT / 2, SHORT / 2}, .copiesAttacks = true}};
    Rings out;
  };

  int slowest() const {
    return partCount_ > 1 && parts_[1].ready() < parts_[0].ready();
  }

  const Reader &reader_;
  Attacks attacks_;
  std::array<Part, 2> parts_;
  Resampler resampler_;
  double pitch_ = 1;
  int partCount_ = 0;
};

} // namespace stretcher
