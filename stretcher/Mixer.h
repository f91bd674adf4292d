#pragma once

#include <optional>

#include "Voice.h"

namespace stretcher {

/// Plays cues, so that one is heard at a time. Once made, it neither allocates, frees nor waits.
class Mixer {
 public:
  explicit Mixer(double sampleRate) : voices_{Voice(sampleRate), Voice(sampleRate), Voice(sampleRate)} {}

  /// Of the cues between two blocks, the last counts.
  void take(const Cue &cue) {
    waiting_ = cue;
    latest_ = cue.number;
  }

  /// `now` rises by a block from call to call.
  const Block &render(Frame now, bool bassMuted) {
    if (waiting_ && follow(*waiting_, now)) {
      waiting_.reset();
    }
    out_ = {};
    for (Voice &voice : voices_) {
      voice.prepare(now);
      voice.addTo(out_, now, bassMuted);
    }
    return out_;
  }

  /// The songs of the cues before this one will not be read again.
  uint32_t oldestCue() const {
    uint32_t oldest = latest_;
    for (const Voice &voice : voices_) {
      oldest = voice.isFree() ? oldest : std::min(oldest, voice.cue().number);
    }
    return oldest;
  }

 private:
  /// False while every voice is still fading out.
  bool follow(const Cue &cue, Frame now) {
    const Frame exit = cue.takesOver ? Voice::entryOf(cue, now) : now;
    for (Voice &voice : voices_) {
      voice.end(exit, now);
    }
    const auto free = std::find_if(voices_.begin(), voices_.end(), [](const Voice &voice) {
      return voice.isFree();
    });
    if (!cue.isStop() && free != voices_.end()) {
      free->begin(cue, now);
    }
    return cue.isStop() || free != voices_.end();
  }

  /// One that is heard, one that fades out, and one that gets ready.
  std::array<Voice, 3> voices_;
  std::optional<Cue> waiting_;
  uint32_t latest_ = 0;
  Block out_{};
};

} // namespace stretcher
