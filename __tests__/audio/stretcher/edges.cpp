// Drives the mixer through odd songs and cues, for the sanitizers. With "threads", an audio thread
// renders while this one sends cues and lets go of songs.
#include <cstdio>
#include <cstdlib>
#include <random>
#include <string>
#include <thread>

#include "../../../stretcher/SharedMixer.h"

using namespace stretcher;

extern "C" int __sanitizer_install_malloc_and_free_hooks(
    void (*)(const volatile void *, size_t),
    void (*)(const volatile void *));

namespace {

using Channels = std::vector<Floats>;

std::mt19937 chance(1);
thread_local bool isRendering = false;

void require(bool holds, const char *what) {
  if (!holds) {
    isRendering = false;
    std::fprintf(stderr, "Failed: %s\n", what);
    std::_Exit(1);
  }
}

template <class Item>
Item pick(std::initializer_list<Item> items) {
  return items.begin()[chance() % items.size()];
}

/// Silence, an offset, full-scale noise, the faintest noise, or clicks as close as they can be told apart.
std::shared_ptr<Channels> oddSong() {
  const int kind = pick({0, 1, 2, 3, 4});
  auto song = std::make_shared<Channels>(pick({1, 2, 4}), Floats(pick({1, 2, 300, 7000, 60000})));
  for (Floats &channel : *song) {
    for (size_t i = 0; i < channel.size(); ++i) {
      const float noise = float(chance() % 2001) / 1000 - 1;
      const float kinds[] = {0, 1, noise, noise * 1e-38f, i % 1700 < 40 ? noise : 0};
      channel[i] = kinds[kind] / (song->size() == 4 ? 2 : 1);
    }
  }
  return song;
}

void copySamples(const void *source, float *to, int channel, Frame from, int count) {
  const Floats &samples = (*static_cast<const Channels *>(source))[channel];
  require(from >= 0 && count > 0 && from + count <= Frame(samples.size()), "reads within the song");
  std::copy_n(samples.begin() + from, count, to);
}

void sendOddCue(SharedMixer &mixer, Frame now) {
  static auto song = oddSong();
  mixer.muteBass(pick({false, true}));
  if (chance() % 8 == 0) {
    return mixer.send({}, nullptr);
  }
  song = chance() % 3 ? song : oddSong();
  const Frame frames = Frame(song->front().size());
  const auto place = [&] {
    return double(pick<Frame>({0, 1, frames - 1, frames, Frame(chance() % frames)}));
  };
  const double a = place(), b = place();
  const double fields[] = {
      double(now + pick({-5000, 0, 100, 2688, 30000})),
      place(),
      std::min(a, b),
      std::max(a, b),
      pick({0.5, 0.95, 1., 1., 1.5}),
      pick({-650., -1., 0., 0., 200., 650.}),
      pick({0., 1.})};
  mixer.send({{copySamples, song.get(), int(song->size()), frames}, fields}, song);
}

/// Returns the peak.
float render(SharedMixer &mixer, std::atomic<Frame> &now, int frames) {
  float left[BLOCK], right[BLOCK], peak = 0;
  isRendering = true;
  mixer.render(now, frames, left, right);
  isRendering = false;
  now += frames;
  for (int i = 0; i < frames; ++i) {
    require(std::isfinite(left[i]) && std::isfinite(right[i]), "gives numbers");
    peak = std::max(peak, std::abs(left[i]));
  }
  return peak;
}

} // namespace

int main(int count, char **args) {
  const auto mixer = std::make_unique<SharedMixer>(48000);
  std::atomic<Frame> now = 0;
  float peak = 0;
  __sanitizer_install_malloc_and_free_hooks(
      [](const volatile void *, size_t) { require(!isRendering, "does not allocate as it renders"); },
      [](const volatile void *) { require(!isRendering, "does not free as it renders"); });

  if (count > 1 && std::string(args[1]) == "threads") {
    std::atomic<bool> isDone = false;
    std::thread audio([&] {
      while (!isDone) {
        peak = std::max(peak, render(*mixer, now, BLOCK));
      }
    });
    for (int n = 0; n < 200; ++n) {
      sendOddCue(*mixer, now);
      for (const Frame until = now + pick({0, 0, 1, 500, 6000}); now < until;) {
        std::this_thread::yield();
      }
    }
    isDone = true;
    audio.join();
  } else {
    for (int n = 0; n < 300; ++n) {
      sendOddCue(*mixer, now);
      for (int pulls = pick({0, 1, 3, 30, 300}); pulls > 0; --pulls) {
        peak = std::max(peak, render(*mixer, now, pick({BLOCK, BLOCK, 96, 1})));
      }
    }
  }
  require(peak > 0.5f, "makes sound");
  std::puts("ok");
}
