#pragma once

#include "Fourier.h"
#include "Ring.h"
#include "TimeMap.h"

namespace stretcher {

/// A phase vocoder. Each peak is turned to carry on from the frame before, and the bins around it
/// and both channels turn with it, which keeps a note's shape and its place in the stereo image.
class Vocoder {
 public:
  struct Design {
    int size, hop;
    double taper;
    TimeMap::Zone zone;
    /// A frame that holds an attack is played as it is. Otherwise only the peaks that grow are.
    bool copiesAttacks;
  };

  explicit Vocoder(const Design &design)
      : copiesAttacks_(design.copiesAttacks),
        fourier_(design.size, design.hop, design.taper),
        map_(design.zone),
        now_(spectraOf(fourier_)),
        last_(now_),
        behind_(fourier_.bins),
        drift_(fourier_.bins),
        turn_(fourier_.bins),
        lastTurn_(fourier_.bins),
        power_(fourier_.bins),
        lastPower_(fourier_.bins),
        peaks_(fourier_.bins) {}

  /// Output is wanted from `first` on, and will be resampled to `pitch`.
  void reset(Frame first, int channels, double speed, double pitch) {
    map_.reset(speed);
    first_ = first;
    channels_ = channels;
    // Bins above this would fold back at a higher pitch.
    top_ = std::min(fourier_.bins, int(fourier_.bins / pitch));
    // A hit that is raised is shorter by as much, and would lose that share of its energy.
    lift_ = copiesAttacks_ ? float(std::sqrt(std::max(1., pitch))) : 1;
    out_ = first - fourier_.size / 2 + fourier_.hop;
    stage_ = ANALYSE;
  }

  /// The output is complete before this frame.
  Frame ready() const {
    return out_ - fourier_.size / 2;
  }

  /// The attacks must be known up to here before `inputNeeded`.
  Frame attacksNeeded() const {
    return map_.needs(std::max(out_, first_));
  }

  /// The input must be complete up to here before `step`.
  Frame inputNeeded(const Attacks &attacks) {
    place_ = map_.place(std::max(out_, first_), attacks);
    // The frames that lead up to the start are copies of the song, so it begins as it is.
    place_.frame -= std::max<Frame>(0, first_ - out_);
    return place_.frame + fourier_.size / 2;
  }

  /// Does a quarter of a frame's work.
  Cost step(Rings &input, Rings &output) {
    const Stage stage = stage_;
    stage_ = Stage((stage + 1) % 4);
    switch (stage) {
      case ANALYSE:
        return analyse(input);
      case COMPARE:
        return isCopy() || !hasJumped() ? 0 : compare(input);
      case TURN:
        return isCopy() ? straighten() : turn();
      default:
        return play(output);
    }
  }

 private:
  enum Stage { ANALYSE, COMPARE, TURN, PLAY };

  bool holdsAttack() const {
    return place_.distance < fourier_.size / 2;
  }

  bool isCopy() const {
    return out_ <= first_ || (copiesAttacks_ && holdsAttack());
  }

  bool hasJumped() const {
    return place_.frame - lastFrame_ != fourier_.hop;
  }

  void transform(Ring &input, Frame centre, Spectrum &spectrum) {
    input.read(fourier_.samples(), centre - fourier_.size / 2, fourier_.size);
    fourier_.forward(spectrum);
  }

  Cost analyse(Rings &input) {
    std::swap(now_, last_);
    std::swap(power_, lastPower_);
    std::swap(turn_, lastTurn_);
    for (int c = 0; c < channels_; ++c) {
      transform(input[c], place_.frame, now_[c]);
    }
    powerOf(now_, channels_, power_.data());
    return channels_ * fourier_.cost();
  }

  /// How far the last frame's phases are ahead of those that lead up to this frame in the song.
  Cost compare(Rings &input) {
    for (int c = 0; c < channels_; ++c) {
      transform(input[c], place_.frame - fourier_.hop, behind_);
      for (int k = 0; k < fourier_.bins; k += 4) {
        const Quad a = load(&last_[c].re[k]), b = load(&last_[c].im[k]);
        const Quad x = load(&behind_.re[k]), y = load(&behind_.im[k]);
        store(&drift_.re[k], (c > 0 ? load(&drift_.re[k]) : Quad{}) + a * x + b * y);
        store(&drift_.im[k], (c > 0 ? load(&drift_.im[k]) : Quad{}) + b * x - a * y);
      }
    }
    return channels_ * fourier_.cost();
  }

  void setTurn(int from, int to, float re, float im) {
    for (int k = from; k < to; ++k) {
      turn_.re[k] = re;
      turn_.im[k] = im;
    }
  }

  Cost straighten() {
    const int treble = fourier_.bins / 8;
    setTurn(0, treble, 1, 0);
    setTurn(treble, top_, holdsAttack() ? lift_ : 1, 0);
    setTurn(top_, fourier_.bins, 0, 0);
    return 0;
  }

  Cost turn() {
    const float *power = power_.data();
    int count = 0;
    for (int k = 1; k < top_ - 1; ++k) {
      peaks_[count] = k;
      count += int(power[k] > power[k - 1]) & int(power[k] >= power[k + 1]);
    }
    const bool jumped = hasJumped(), mayBegin = holdsAttack();
    int from = 0;
    for (int n = 0; n < count; ++n) {
      const int peak = peaks_[n];
      double re = lastTurn_.re[peak], im = lastTurn_.im[peak];
      if (jumped) {
        const double a = re, x = drift_.re[peak], y = drift_.im[peak];
        re = a * x - im * y;
        im = a * y + im * x;
      }
      const double length = std::sqrt(re * re + im * im);
      const bool begins = length == 0 || (mayBegin && power[peak] > 4 * lastPower_[peak]);
      // A peak's bins reach to the lowest point before the next peak.
      int to = n + 1 < count ? peak + 1 : top_;
      while (to < top_ && power[to + 1] < power[to]) {
        ++to;
      }
      to += to < top_ && power[to - 1] > power[to + 1];
      setTurn(from, to, begins ? 1 : float(re / length), begins ? 0 : float(im / length));
      from = to;
    }
    setTurn(from, top_, 1, 0);
    setTurn(top_, fourier_.bins, 0, 0);
    return 2 * fourier_.cost();
  }

  Cost play(Rings &output) {
    for (int c = 0; c < channels_; ++c) {
      output[c].add(ready(), fourier_.size, fourier_.inverse(now_[c], turn_));
    }
    out_ += fourier_.hop;
    lastFrame_ = place_.frame;
    return channels_ * fourier_.cost();
  }

  const bool copiesAttacks_;
  Fourier fourier_;
  TimeMap map_;
  Spectra now_, last_;
  Spectrum behind_, drift_, turn_, lastTurn_;
  Floats power_, lastPower_;
  std::vector<int> peaks_;
  int channels_ = 0, top_ = 0;
  float lift_ = 1;
  /// `out_` is the centre of the frame under way, in the output.
  Frame first_ = 0, out_ = 0, lastFrame_ = 0;
  TimeMap::Place place_{};
  Stage stage_ = ANALYSE;
};

} // namespace stretcher
