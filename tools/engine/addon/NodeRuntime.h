// The part of JSI that the audio library uses, on top of Node-API.
#pragma once

#include <node_api.h>

#include "PartialRuntime.h"

namespace engine {

class NodeRuntime : public PartialRuntime {
 public:
  explicit NodeRuntime(napi_env env) : env(env) {}

  const napi_env env;
  /// Called with each promise that native code makes.
  std::optional<Function> promiseWatcher;

  napi_value toNode(const Value &value) const;
  Value fromNode(napi_value value);

  /// Wraps every call from Node into native code: C++ exceptions become JavaScript ones.
  napi_value enter(const std::function<napi_value()> &body);

  Object global() override;
  std::string description() override { return "Node-API"; }

  // Strings and names: NodeRuntime.cpp
  PointerValue *cloneString(const PointerValue *string) override;
  PointerValue *clonePropNameID(const PointerValue *name) override;
  PropNameID createPropNameIDFromAscii(const char *text, size_t length) override;
  PropNameID createPropNameIDFromUtf8(const uint8_t *text, size_t length) override;
  PropNameID createPropNameIDFromString(const String &string) override;
  String createStringFromAscii(const char *text, size_t length) override;
  String createStringFromUtf8(const uint8_t *text, size_t length) override;
  std::string utf8(const PropNameID &name) override;
  std::string utf8(const String &string) override;
  bool compare(const PropNameID &a, const PropNameID &b) override;
  bool strictEquals(const String &a, const String &b) const override;

  // Objects, arrays and calls: NodeRuntimeObjects.cpp
  PointerValue *cloneObject(const PointerValue *object) override;
  Object createObject() override;
  Value getProperty(const Object &object, const PropNameID &name) override;
  Value getProperty(const Object &object, const String &name) override;
  bool hasProperty(const Object &object, const PropNameID &name) override;
  bool hasProperty(const Object &object, const String &name) override;
  void setPropertyValue(const Object &object, const PropNameID &name, const Value &value) override;
  void setPropertyValue(const Object &object, const String &name, const Value &value) override;
  Array getPropertyNames(const Object &object) override;
  bool strictEquals(const Object &a, const Object &b) const override;
  bool instanceOf(const Object &object, const Function &constructor) override;
  bool isArray(const Object &object) const override;
  Array createArray(size_t length) override;
  size_t size(const Array &array) override;
  Value getValueAtIndex(const Array &array, size_t index) override;
  void setValueAtIndexImpl(const Array &array, size_t index, const Value &value) override;
  bool isArrayBuffer(const Object &object) const override;
  size_t size(const ArrayBuffer &buffer) override;
  uint8_t *data(const ArrayBuffer &buffer) override;
  bool isFunction(const Object &object) const override;
  Value call(const Function &function, const Value &self, const Value *args, size_t count) override;
  Value callAsConstructor(const Function &function, const Value *args, size_t count) override;

  // Native objects, functions and memory as JavaScript sees them: NodeRuntimeHost.cpp
  Object createObject(std::shared_ptr<HostObject> host) override;
  bool isHostObject(const Object &object) const override;
  std::shared_ptr<HostObject> getHostObject(const Object &object) override;
  Function createFunctionFromHostFunction(const PropNameID &name, unsigned, HostFunctionType body)
      override;
  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer> memory) override;

 private:
  /// What a JSI pointer holds: a string by value, or an object by reference.
  struct Handle final : PointerValue {
    Handle(NodeRuntime &runtime, napi_ref object, std::string text)
        : runtime(runtime), object(object), text(std::move(text)) {}
    void invalidate() noexcept override;

    NodeRuntime &runtime;
    const napi_ref object;
    const std::string text;
  };

  Handle *holdObject(napi_value object);
  Handle *holdText(std::string text);
  static const std::string &textOf(const Pointer &pointer);
  napi_value toNode(const PointerValue *pointer) const;
  napi_value toNode(const Pointer &pointer) const { return toNode(getPointerValue(pointer)); }
  std::vector<napi_value> toNode(const Value *values, size_t count) const;
  Function createProxyFactory();

  /// Throws what a failed Node-API call stands for.
  void check(napi_status status) const;

  /// Calls a Node-API function and returns what it wrote to its last argument.
  template <class Result = napi_value, class Call, class... Args>
  Result ask(Call nodeApi, Args... args) const {
    Result result;
    check(nodeApi(env, args..., &result));
    return result;
  }

  std::optional<Function> proxyFactory_;
  // A handle may die on any thread, but only Node's may delete its reference.
  std::mutex releasedMutex_;
  std::vector<napi_ref> released_;
};

} // namespace engine
