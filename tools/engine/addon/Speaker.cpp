#include "Speaker.h"

#include <audioapi/HostObjects/AudioContextHostObject.h>
#include <audioapi/core/utils/AudioGraphManager.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#include <ctime>

namespace engine {

using namespace audioapi;

static double threadCpuSeconds() {
  timespec now;
  clock_gettime(CLOCK_THREAD_CPUTIME_ID, &now);
  return now.tv_sec + now.tv_nsec * 1e-9;
}

Speaker::Speaker(jsi::Runtime &runtime, const jsi::Value &context)
    : context_(std::static_pointer_cast<AudioContext>(
          context.asObject(runtime).asHostObject<AudioContextHostObject>(runtime)->context_)) {}

void Speaker::render(std::span<float> left, std::span<float> right, std::span<double> blockSeconds) {
  for (size_t i = 0; i < blockSeconds.size(); ++i) {
    const double start = threadCpuSeconds();
    DSPAudioBuffer &block = context_->audioPlayer_->nextBlock();
    blockSeconds[i] = threadCpuSeconds() - start;
    std::copy_n(block.getChannel(0)->begin(), RENDER_QUANTUM_SIZE, &left[i * RENDER_QUANTUM_SIZE]);
    std::copy_n(block.getChannel(1)->begin(), RENDER_QUANTUM_SIZE, &right[i * RENDER_QUANTUM_SIZE]);
  }
}

void Speaker::behave(double bufferSec, double delaySec, bool canStart) {
  IOSAudioPlayer &driver = *context_->audioPlayer_;
  driver.bufferSec = bufferSec;
  driver.delaySec = delaySec;
  driver.canStart = canStart;
}

size_t Speaker::countNodes() const {
  const auto graph = context_->getGraphManager();
  return graph->sourceNodes_.size() + graph->processingNodes_.size();
}

} // namespace engine
