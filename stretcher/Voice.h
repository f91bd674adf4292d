#pragma once

#include "Ceiling.h"
#include "Stretcher.h"

namespace stretcher {

/// One cue's sound, with its fades. Frames are the context's, but where they are called its own.
class Voice {
 public:
  /// A start fades in before its first frame, so that the first note is whole.
  static constexpr int START = 240;
  /// Of a stop, a handover and the bass mute.
  static constexpr int FADE = 960;

  explicit Voice(double sampleRate) : stretcher_(reader_, sampleRate) {}
  Voice(const Voice &) = delete;

  const Cue &cue() const {
    return cue_;
  }

  bool isFree() const {
    return cue_.isStop();
  }

  /// When `cue` would fade in. One that comes late keeps to its clock, and joins where it is by now.
  static Frame entryOf(const Cue &cue, Frame now) {
    const Frame due = cue.at - (cue.takesOver ? FADE : START);
    return now == 0 ? due : std::max(due, now);
  }

  void begin(const Cue &cue, Frame now) {
    cue_ = cue;
    entry_ = entryOf(cue, now);
    exit_ = NEVER;
    credit_ = 0;
    hasSounded_ = false;
    if (!cue.isPlain()) {
      stretcher_.reset(entry_ - cue.at, cue.rate, cue.pitch);
    }
  }

  /// Fades out from `exit`, unless it is fading out already. If it has not been heard, it never is.
  void end(Frame exit, Frame now) {
    if (!hasSounded_) {
      cue_ = {};
    } else if (exit_ >= now) {
      exit_ = exit;
    }
  }

  /// Works ahead, the less the further ahead it is, which spreads the work evenly over the blocks.
  void prepare(Frame now) {
    if (isFree() || cue_.isPlain() || exit_ != NEVER) {
      return;
    }
    const Frame lead = stretcher_.ready() - (std::max(now, entry_) - cue_.at);
    credit_ += Cost(HURRY * std::clamp<Frame>(CUSHION - lead, 0, CUSHION) / CUSHION);
    while (credit_ > 0) {
      credit_ -= stretcher_.step();
    }
  }

  void addTo(Block &out, Frame now, bool bassMuted) {
    if (isFree() || now + BLOCK <= entry_) {
      return;
    }
    Block block;
    render(block, now - cue_.at, bassMuted);
    const int entrySpan = cue_.takesOver ? FADE : START;
    for (int i = 0; i < BLOCK; ++i) {
      const float in = float(std::min<Frame>(now + i - entry_, entrySpan)) / float(entrySpan);
      const float gain = ramp(in) * (1 - ramp(float(std::max<Frame>(now + i - exit_, 0)) / FADE));
      out[0][i] += gain * block[0][i];
      out[1][i] += gain * block[1][i];
    }
    if (now + BLOCK - FADE >= exit_) {
      cue_ = {};
    }
  }

 private:
  static constexpr Frame NEVER = Frame(1) << 60;
  /// The most work for one block: enough to start a song with stems within the player's lead.
  static constexpr Cost HURRY = 250;
  /// How far ahead it would work, in frames. What is in hand sees it through a handover.
  static constexpr Frame CUSHION = 8192;

  void render(Block &block, Frame own, bool bassMuted) {
    if (!hasSounded_) {
      hasSounded_ = true;
      bass_ = bassMuted ? 0 : FADE;
      mix(next_, own, bassMuted);
      ceiling_.reset(next_);
    }
    block = next_;
    mix(next_, own + BLOCK, bassMuted);
    ceiling_.apply(block, next_);
  }

  void mix(Block &block, Frame own, bool bassMuted) {
    const int channels = cue_.song.channels;
    read(block[0].data(), 0, own);
    if (channels == 1) {
      block[1] = block[0];
      return;
    }
    read(block[1].data(), 1, own);
    if (channels == 4) {
      Block bass;
      read(bass[0].data(), 2, own);
      read(bass[1].data(), 3, own);
      for (int i = 0; i < BLOCK; ++i) {
        bass_ = std::clamp(bass_ + (bassMuted ? -1 : 1), 0, FADE);
        const float gain = ramp(float(bass_) / FADE);
        block[0][i] += gain * bass[0][i];
        block[1][i] += gain * bass[1][i];
      }
    }
  }

  void read(float *samples, int channel, Frame own) {
    if (cue_.isPlain()) {
      reader_.read(samples, channel, own, BLOCK);
      return;
    }
    // Only after a cue that came late is there anything left to do here.
    while (stretcher_.ready() < own + BLOCK) {
      stretcher_.step();
    }
    stretcher_.read(samples, channel, own);
  }

  Cue cue_;
  Reader reader_{cue_};
  Stretcher stretcher_;
  Ceiling ceiling_;
  Block next_{};
  Frame entry_ = 0, exit_ = NEVER;
  Cost credit_ = 0;
  /// From 0, muted, to `FADE`.
  int bass_ = FADE;
  bool hasSounded_ = false;
};

} // namespace stretcher
