// Carries calls from the library's threads to Node's. It does not keep the process alive.
#pragma once

#include <ReactCommon/CallInvoker.h>

#include "NodeRuntime.h"

namespace engine {

class NodeCallInvoker : public facebook::react::CallInvoker {
  using Call = facebook::react::CallFunc;

 public:
  explicit NodeCallInvoker(NodeRuntime &runtime) : runtime_(runtime) {
    const napi_value name = runtime.toNode(Value(String::createFromAscii(runtime, "audio engine")));
    napi_create_threadsafe_function(
        runtime.env, nullptr, nullptr, name, 0, 1, this, onNodeExit, this, onNodeThread, &queue_);
    napi_unref_threadsafe_function(runtime.env, queue_);
  }

  void invokeAsync(Call &&call) noexcept override {
    std::scoped_lock lock(mutex_);
    if (queue_) {
      napi_call_threadsafe_function(queue_, new Call(std::move(call)), napi_tsfn_nonblocking);
    }
  }

  void invokeSync(Call &&) override {
    throw JSINativeException("invokeSync is not written for Node");
  }

 private:
  static void onNodeThread(napi_env env, napi_value, void *invoker, void *queued) {
    const std::unique_ptr<Call> call(static_cast<Call *>(queued));
    if (env) { // null for calls still queued at exit
      NodeRuntime &runtime = static_cast<NodeCallInvoker *>(invoker)->runtime_;
      runtime.enter([&]() -> napi_value {
        (*call)(runtime);
        return nullptr;
      });
    }
  }

  static void onNodeExit(napi_env, void *invoker, void *) {
    auto *self = static_cast<NodeCallInvoker *>(invoker);
    std::scoped_lock lock(self->mutex_);
    self->queue_ = nullptr;
  }

  NodeRuntime &runtime_;
  std::mutex mutex_;
  napi_threadsafe_function queue_ = nullptr;
};

} // namespace engine
