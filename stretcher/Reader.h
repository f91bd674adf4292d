#pragma once

#include "Cue.h"

namespace stretcher {

/// A cue's song as one endless line: 0 is where it starts, and a loop is laid out pass after pass.
class Reader {
 public:
  /// The end of a pass fades into what leads up to the loop's start, over this many frames.
  static constexpr int SEAM = 240;

  explicit Reader(const Cue &cue) : cue_(cue) {}

  int channels() const {
    return cue_.song.channels;
  }

  void read(float *to, int channel, Frame from, int count) const {
    const Frame start = cue_.loopStart, end = cue_.loopEnd;
    if (end <= start) {
      copy(to, channel, cue_.from + from, count);
      return;
    }
    for (int done = 0; done < count;) {
      Frame frame = cue_.from + from + done;
      frame = frame < end ? frame : start + (frame - end) % (end - start);
      const int piece = int(std::min<Frame>(count - done, end - frame));
      copy(to + done, channel, frame, piece);
      blendSeam(to + done, channel, int(std::min<Frame>(end - frame, piece + SEAM)), piece);
      done += piece;
    }
  }

 private:
  void copy(float *to, int channel, Frame from, int count) const {
    const int before = int(std::clamp<Frame>(-from, 0, count));
    const int within = int(std::clamp<Frame>(cue_.song.frames - from - before, 0, count - before));
    std::fill_n(to, before, 0.f);
    if (within > 0) {
      cue_.song.copy(cue_.song.source, to + before, channel, from + before, within);
    }
    std::fill(to + before + within, to + count, 0.f);
  }

  /// `samples` begin `left` frames before the loop's end.
  void blendSeam(float *samples, int channel, int left, int count) const {
    const Frame start = cue_.loopStart;
    const int seam = int(std::min<Frame>(SEAM, (cue_.loopEnd - start) / 2));
    if (left - count >= seam) {
      return;
    }
    float around[2 * SEAM + 1];
    copy(around, channel, start - SEAM, 2 * SEAM + 1);
    const auto songAt = [&](Frame frame) {
      return around[frame - start + SEAM];
    };
    for (int i = std::max(0, left - seam); i < count; ++i) {
      const Frame frame = start - (left - i);
      // Before the song's first frame, its mirror image keeps both level and slope.
      const float lead = frame >= 0 ? songAt(frame) : 2 * songAt(0) - songAt(-frame);
      samples[i] = lead + (samples[i] - lead) * ramp(float(left - i) / float(seam));
    }
  }

  const Cue &cue_;
};

} // namespace stretcher
