#pragma once

#include <audioapi/events/AudioEventHandlerRegistry.h>

namespace engine {

namespace jsi = facebook::jsi;
using audioapi::AudioEvent;

/// Lets the rig wait for events, which reach JavaScript by way of a thread of the library's.
class FlushableEvents : public audioapi::AudioEventHandlerRegistry {
 public:
  using AudioEventHandlerRegistry::AudioEventHandlerRegistry;

  bool dispatchEventFromAudioThread(
      AudioEvent event,
      uint64_t listener,
      audioapi::AudioEventPayload &&payload) noexcept override {
    sentSinceFlush_ = true;
    return AudioEventHandlerRegistry::dispatchEventFromAudioThread(event, listener, std::move(payload));
  }

  /// Queues `done` behind the events sent since the last flush; false if there were none.
  bool flush(jsi::Function done) {
    if (!sentSinceFlush_.exchange(false)) {
      return false;
    }
    const auto listener =
        registerHandler(AudioEvent::ENDED, std::make_shared<jsi::Function>(std::move(done)));
    while (!AudioEventHandlerRegistry::dispatchEventFromAudioThread(
        AudioEvent::ENDED, listener, audioapi::EmptyPayload{})) {
      std::this_thread::yield();
    }
    unregisterHandler(AudioEvent::ENDED, std::exchange(lastListener_, listener));
    return true;
  }

 private:
  std::atomic<bool> sentSinceFlush_{false};
  uint64_t lastListener_ = 0;
};

} // namespace engine
