#pragma once

#include <audioapi/utils/TripleBuffer.hpp>

#include <atomic>
#include <deque>

#include "Mixer.h"

namespace stretcher {

/// A mixer on the audio thread, steered from one other thread. Neither ever waits for the other.
class SharedMixer {
 public:
  explicit SharedMixer(double sampleRate) : mixer_(sampleRate) {}

  /// `owner` keeps the song's samples alive. It is let go of here, never on the audio thread.
  void send(Cue cue, std::shared_ptr<const void> owner) {
    cue.number = ++sent_;
    if (!owners_.empty() && owners_.back().owner == owner) {
      owners_.pop_back();
    }
    if (owner) {
      owners_.push_back({cue.number, std::move(owner)});
    }
    *latest_.getForWriter() = cue;
    latest_.publish();
    while (!owners_.empty() && owners_.front().lastCue < oldestCue_) {
      owners_.pop_front();
    }
  }

  void muteBass(bool muted) {
    bassMuted_ = muted;
  }

  /// Audio thread. A phone may ask for less than a block.
  void render(Frame now, int count, float *left, float *right) {
    for (int done = 0; done < count;) {
      const int into = int((now + done) % BLOCK), piece = std::min(count - done, BLOCK - into);
      const Block &block = blockAt(now + done - into);
      std::copy_n(&block[0][into], piece, left + done);
      std::copy_n(&block[1][into], piece, right + done);
      done += piece;
    }
  }

 private:
  struct Owner {
    uint32_t lastCue;
    std::shared_ptr<const void> owner;
  };

  const Block &blockAt(Frame start) {
    if (!block_ || start != blockStart_) {
      if (const Cue &cue = *latest_.getForReader(); cue.number != taken_) {
        taken_ = cue.number;
        mixer_.take(cue);
      }
      block_ = &mixer_.render(start, bassMuted_);
      blockStart_ = start;
      oldestCue_ = mixer_.oldestCue();
    }
    return *block_;
  }

  // The sender's
  std::deque<Owner> owners_;
  uint32_t sent_ = 0;
  // Shared
  audioapi::TripleBuffer<Cue> latest_;
  std::atomic<uint32_t> oldestCue_{0};
  std::atomic<bool> bassMuted_{false};
  // The audio thread's
  Mixer mixer_;
  const Block *block_ = nullptr;
  Frame blockStart_ = 0;
  uint32_t taken_ = 0;
};

} // namespace stretcher
