// Plays the speaker's part for a live AudioContext, given as its JSI host object.
#pragma once

#include <audioapi/core/AudioContext.h>
#include <jsi/jsi.h>

namespace engine {

namespace jsi = facebook::jsi;

class Speaker {
 public:
  Speaker(jsi::Runtime &runtime, const jsi::Value &context);

  /// Renders whole blocks, and notes the CPU seconds that each took.
  void render(std::span<float> left, std::span<float> right, std::span<double> blockSeconds);

  /// What the driver reports, and whether it starts when it is next asked to.
  void behave(double bufferSec, double delaySec, bool canStart);

  /// Nodes that the context has taken in and not yet freed.
  size_t countNodes() const;

 private:
  std::shared_ptr<audioapi::AudioContext> context_;
};

} // namespace engine
