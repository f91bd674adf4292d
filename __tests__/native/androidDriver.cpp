// Runs the audio library's Android driver over a stand-in for Oboe, written from Oboe 1.9.3's
// headers. Each argument is something that happens; the state at the end is printed as JSON.
#include <atomic>
#include <cstdint>
#include <iostream>
#include <memory>
#include <set>
#include <string>

#define __android_log_print(...)

namespace oboe {
enum class Result { OK, ErrorDisconnected, ErrorInternal };
enum class SharingMode { Exclusive, Shared };
enum class PerformanceMode { None, LowLatency };
enum class AudioFormat { Float };
enum class SampleRateConversionQuality { Medium };
enum class DataCallbackResult { Continue };

struct AudioStream;
struct AudioStreamDataCallback {
  virtual ~AudioStreamDataCallback() = default;
  virtual DataCallbackResult onAudioReady(AudioStream *, void *, int32_t) = 0;
};
struct AudioStreamErrorCallback {
  virtual void onErrorAfterClose(AudioStream *, Result) = 0;
};

int device = 0;
bool opens = true, starts = true, hasTimestamps = true;
std::set<AudioStream *> openStreams;

struct Millis {
  explicit operator bool() const { return hasTimestamps; }
  double value() const { return 200; }
};

struct AudioStream {
  int ownDevice = device;
  bool isStarted = false, isShared = false, isLowLatency = false;
  std::shared_ptr<AudioStreamDataCallback> onData;
  std::shared_ptr<AudioStreamErrorCallback> onError;

  Result requestStart() {
    isStarted = starts && ownDevice == device;
    return isStarted ? Result::OK : Result::ErrorDisconnected;
  }
  void requestStop() { isStarted = false; }
  void close() { isStarted = false, openStreams.erase(this); }
  int32_t getBufferSizeInFrames() { return 3840; }
  Millis calculateLatencyMillis() { return {}; }
};

struct AudioStreamBuilder : AudioStream {
  auto setSharingMode(SharingMode mode) { return isShared = mode == SharingMode::Shared, this; }
  auto setPerformanceMode(PerformanceMode mode) { return isLowLatency = mode != PerformanceMode::None, this; }
  auto setDataCallback(std::shared_ptr<AudioStreamDataCallback> to) { return onData = to, this; }
  auto setErrorCallback(std::shared_ptr<AudioStreamErrorCallback> to) { return onError = to, this; }
  auto setFormat(AudioFormat) { return this; }
  auto setFormatConversionAllowed(bool) { return this; }
  auto setChannelCount(int) { return this; }
  auto setSampleRateConversionQuality(SampleRateConversionQuality) { return this; }
  auto setFramesPerDataCallback(int) { return this; }
  auto setSampleRate(int) { return this; }

  Result openStream(std::shared_ptr<AudioStream> &stream) {
    stream = opens ? std::make_shared<AudioStream>(*this) : nullptr;
    return opens ? (openStreams.insert(stream.get()), Result::OK) : Result::ErrorInternal;
  }
};

// Only a stream that runs is told.
void breakStreams(Result error) {
  for (AudioStream *stream : std::set(openStreams)) {
    if (stream->isStarted) {
      stream->close();
      std::shared_ptr(stream->onError)->onErrorAfterClose(stream, error);
    }
  }
}
} // namespace oboe

namespace facebook::jni {
template <class>
struct global_ref {
  void release() {}
};
} // namespace facebook::jni

namespace audioapi {
struct NativeAudioPlayer;
struct AudioContext {
  bool isClosed() const { return false; }
};
struct DSPAudioBuffer {
  DSPAudioBuffer(int, int, float) {}
  void zero() {}
  void interleaveTo(float *, int) {}
};
} // namespace audioapi

#include <audioapi/android/core/AudioPlayer.cpp>

int main(int count, char **events) {
  using namespace oboe;
  std::mutex lock;
  std::atomic<uint32_t> renders;
  int frames = 0;
  const auto context = std::make_shared<audioapi::AudioContext>();
  const auto player = std::make_shared<audioapi::AudioPlayer>(
      [&](auto, int more) { frames += more; }, 48000, 2, &lock, context, renders);

  bool resumed = false;
  for (int i = 1; i < count; i++) {
    const std::string event = events[i];
    if (event == "play") resumed = player->resume();
    if (event == "pause") player->suspend();
    if (event == "replug") device++, breakStreams(Result::ErrorDisconnected);
    if (event == "error") breakStreams(Result::ErrorInternal);
    if (event == "refuseOpen") opens = false;
    if (event == "refuseStart") starts = false;
    if (event == "mend") opens = starts = true;
    if (event == "noTimestamps") hasTimestamps = false;
  }

  bool isSafe = true;
  for (AudioStream *stream : openStreams) {
    float samples[2 * 128];
    isSafe &= stream->isShared && !stream->isLowLatency;
    if (stream->isStarted) stream->onData->onAudioReady(stream, samples, 128);
  }
  std::cout << std::boolalpha << R"({"resumed":)" << resumed << R"(,"isHeard":)" << (frames > 0)
            << R"(,"isRunning":)" << player->isRunning() << R"(,"streams":)" << openStreams.size()
            << R"(,"isSafe":)" << isSafe << R"(,"delaySec":)" << player->getOutputLatency()
            << R"(,"bufferSec":)" << player->getBufferDuration() << "}";
}
