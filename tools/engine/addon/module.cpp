// The addon's entry: installs the library's globals and exports what ../phoneLibrary.ts declares.
#include <audioapi/AudioAPIModuleInstaller.h>

#include "FlushableEvents.h"
#include "NodeCallInvoker.h"
#include "NodeRuntime.h"
#include "Speaker.h"

namespace engine {
namespace {

template <class Number>
std::span<Number> numbersIn(jsi::Runtime &runtime, const jsi::Value &arrayBuffer) {
  const auto buffer = arrayBuffer.asObject(runtime).getArrayBuffer(runtime);
  return {reinterpret_cast<Number *>(buffer.data(runtime)), buffer.size(runtime) / sizeof(Number)};
}

void install(NodeRuntime &runtime, const jsi::Object &exports) {
  // Never freed, like the runtime.
  const auto &invoker = *new std::shared_ptr(std::make_shared<NodeCallInvoker>(runtime));
  const auto events = std::make_shared<FlushableEvents>(&runtime, invoker);
  audioapi::AudioAPIModuleInstaller::injectJSIBindings(&runtime, invoker, events);

  const auto exportFunction = [&](const char *name, auto body) {
    const auto call = [body](jsi::Runtime &, const jsi::Value &, const jsi::Value *args, size_t) {
      return body(args);
    };
    const auto id = jsi::PropNameID::forAscii(runtime, name);
    exports.setProperty(runtime, id, jsi::Function::createFromHostFunction(runtime, id, 0, call));
  };
  exportFunction("render", [&runtime](const jsi::Value *args) {
    Speaker(runtime, args[0])
        .render(
            numbersIn<float>(runtime, args[1]),
            numbersIn<float>(runtime, args[2]),
            numbersIn<double>(runtime, args[3]));
    return jsi::Value();
  });
  exportFunction("setSpeaker", [&runtime](const jsi::Value *args) {
    Speaker(runtime, args[0]).behave(args[1].asNumber(), args[2].asNumber(), args[3].asBool());
    return jsi::Value();
  });
  exportFunction("countNodes", [&runtime](const jsi::Value *args) {
    return jsi::Value(static_cast<double>(Speaker(runtime, args[0]).countNodes()));
  });
  exportFunction("flushEvents", [&runtime, events](const jsi::Value *args) {
    return jsi::Value(events->flush(args[0].asObject(runtime).asFunction(runtime)));
  });
  exportFunction("watchPromises", [&runtime](const jsi::Value *args) {
    runtime.promiseWatcher = args[0].asObject(runtime).asFunction(runtime);
    return jsi::Value();
  });
}

} // namespace
} // namespace engine

NAPI_MODULE_INIT() {
  // Never freed: the library's threads may let go of JSI values until the process ends.
  auto *runtime = new engine::NodeRuntime(env);
  return runtime->enter([&] {
    engine::install(*runtime, runtime->fromNode(exports).getObject(*runtime));
    return exports;
  });
}
