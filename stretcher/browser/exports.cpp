// The stretcher as WebAssembly, for worklet.ts. Songs stay in JavaScript's memory.
#include "../Mixer.h"

#define EXPORT(name) extern "C" __attribute__((export_name(#name)))

using namespace stretcher;

__attribute__((import_module("worklet"), import_name("copy"))) void
copyFromWorklet(const void *songId, float *to, int channel, int from, int count);

namespace {

Mixer *mixer;
double fields[Cue::FIELDS];

void copySamples(const void *songId, float *to, int channel, Frame from, int count) {
  copyFromWorklet(songId, to, channel, int(from), count);
}

} // namespace

/// Returns where a cue's fields are to be written.
EXPORT(open) double *openMixer(double sampleRate) {
  mixer = new Mixer(sampleRate);
  return fields;
}

EXPORT(play) void play(const void *songId, int channels, int frames) {
  mixer->take({{copySamples, songId, channels, frames}, fields});
}

EXPORT(stop) void stop() {
  mixer->take({});
}

/// Returns the left channel's block, which the right's follows.
EXPORT(render) const float *render(double now, bool bassMuted) {
  return mixer->render(Frame(now), bassMuted)[0].data();
}

EXPORT(sourcesHash) int32_t sourcesHash() {
  return SOURCES_HASH;
}
