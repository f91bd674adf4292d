// The stretcher as a node of the phone's audio engine. The library's app-stretcher patch declares
// `createStretcher` and includes this file, so both phone builds compile it as part of the library.
#include <audioapi/HostObjects/AudioNodeHostObject.h>
#include <audioapi/HostObjects/BaseAudioContextHostObject.h>
#include <audioapi/HostObjects/sources/AudioBufferHostObject.h>
#include <audioapi/core/AudioNode.h>
#include <audioapi/core/utils/AudioGraphManager.h>

#include "SharedMixer.h"

namespace audioapi {
namespace {

AudioNodeOptions sourceOptions() {
  AudioNodeOptions options;
  options.numberOfInputs = 0;
  return options;
}

class StretcherNode : public AudioNode {
 public:
  explicit StretcherNode(const std::shared_ptr<BaseAudioContext> &context)
      : AudioNode(context, sourceOptions()), mixer(context->getSampleRate()) {
    isInitialized_.store(true, std::memory_order_release);
  }

  stretcher::SharedMixer mixer;

 private:
  std::shared_ptr<DSPAudioBuffer> processNode(const std::shared_ptr<DSPAudioBuffer> &out, int frames)
      override {
    if (const auto context = context_.lock()) {
      const auto now = stretcher::Frame(context->getCurrentSampleFrame());
      mixer.render(now, frames, out->getChannel(0)->begin(), out->getChannel(1)->begin());
    }
    return out;
  }
};

void copySamples(const void *buffer, float *to, int channel, stretcher::Frame from, int count) {
  std::copy_n(static_cast<const AudioBuffer *>(buffer)->getChannel(channel)->begin() + from, count, to);
}

/// What audio/player/stretcher.ts calls.
class StretcherHostObject : public AudioNodeHostObject {
 public:
  explicit StretcherHostObject(const std::shared_ptr<StretcherNode> &node)
      : AudioNodeHostObject(node, sourceOptions()), mixer_(node->mixer) {
    addFunctions(
        JSI_EXPORT_FUNCTION(StretcherHostObject, play),
        JSI_EXPORT_FUNCTION(StretcherHostObject, stop),
        JSI_EXPORT_FUNCTION(StretcherHostObject, muteBass));
  }

  JSI_HOST_FUNCTION_DECL(play) {
    const auto buffer = args[0].asObject(runtime).asHostObject<AudioBufferHostObject>(runtime)->audioBuffer_;
    const auto list = args[1].asObject(runtime).asArray(runtime);
    double fields[stretcher::Cue::FIELDS];
    for (int n = 0; n < stretcher::Cue::FIELDS; ++n) {
      fields[n] = list.getValueAtIndex(runtime, n).asNumber();
    }
    const stretcher::Song song{
        copySamples, buffer.get(), int(buffer->getNumberOfChannels()), stretcher::Frame(buffer->getSize())};
    mixer_.send({song, fields}, buffer);
    return jsi::Value::undefined();
  }

  JSI_HOST_FUNCTION_DECL(stop) {
    mixer_.send({}, nullptr);
    return jsi::Value::undefined();
  }

  JSI_HOST_FUNCTION_DECL(muteBass) {
    mixer_.muteBass(args[0].asBool());
    return jsi::Value::undefined();
  }

 private:
  stretcher::SharedMixer &mixer_;
};

} // namespace

JSI_HOST_FUNCTION_IMPL(BaseAudioContextHostObject, createStretcher) {
  const auto node = std::make_shared<StretcherNode>(context_);
  context_->getGraphManager()->addProcessingNode(node);
  return jsi::Object::createFromHostObject(runtime, std::make_shared<StretcherHostObject>(node));
}

} // namespace audioapi
