#pragma once

#include "basics.h"

namespace stretcher {

/// Decoded audio at the output's rate: mono, stereo, or a stereo band and a stereo bass.
struct Song {
  /// Is asked only for frames within the song.
  void (*copy)(const void *source, float *to, int channel, Frame from, int count) = nullptr;
  const void *source = nullptr;
  int channels = 0;
  Frame frames = 0;
};

/// How a song plays from one moment on. With no song, it is a stop.
struct Cue {
  /// `fields` are those of `cueFields` in audio/player/course.ts.
  static constexpr int FIELDS = 7;

  Cue() = default;
  Cue(const Song &song, const double *fields)
      : song(song),
        at(Frame(fields[0])),
        from(Frame(fields[1])),
        loopStart(Frame(fields[2])),
        loopEnd(Frame(fields[3])),
        // The rings are sized for these.
        rate(std::clamp(fields[4], 0.5, 1.5)),
        pitch(std::exp2(std::clamp(fields[5], -700., 700.) / 1200)),
        takesOver(fields[6] != 0) {}

  bool isStop() const {
    return song.channels == 0;
  }

  bool isPlain() const {
    return rate == 1 && pitch == 1;
  }

  Song song;
  /// The song's frame `from` comes out at the context's frame `at`.
  Frame at = 0, from = 0;
  /// Equal if there is no loop.
  Frame loopStart = 0, loopEnd = 0;
  double rate = 1, pitch = 1;
  /// What is playing goes on until `at`. Otherwise it stops at once.
  bool takesOver = false;
  /// Rises from cue to cue, so that the sender can learn which songs are still read.
  uint32_t number = 0;
};

} // namespace stretcher
