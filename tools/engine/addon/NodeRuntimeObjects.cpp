// JavaScript's own objects, arrays and functions, as native code uses them.
#include "NodeRuntime.h"

namespace engine {

Runtime::PointerValue *NodeRuntime::cloneObject(const PointerValue *object) {
  return holdObject(toNode(object));
}

Object NodeRuntime::createObject() {
  return make<Object>(holdObject(ask(napi_create_object)));
}

Value NodeRuntime::getProperty(const Object &object, const PropNameID &name) {
  return fromNode(ask(napi_get_property, toNode(object), toNode(name)));
}

Value NodeRuntime::getProperty(const Object &object, const String &name) {
  return getProperty(object, createPropNameIDFromString(name));
}

bool NodeRuntime::hasProperty(const Object &object, const PropNameID &name) {
  return ask<bool>(napi_has_property, toNode(object), toNode(name));
}

bool NodeRuntime::hasProperty(const Object &object, const String &name) {
  return hasProperty(object, createPropNameIDFromString(name));
}

void NodeRuntime::setPropertyValue(const Object &object, const PropNameID &name, const Value &value) {
  check(napi_set_property(env, toNode(object), toNode(name), toNode(value)));
}

void NodeRuntime::setPropertyValue(const Object &object, const String &name, const Value &value) {
  setPropertyValue(object, createPropNameIDFromString(name), value);
}

Array NodeRuntime::getPropertyNames(const Object &object) {
  return make<Array>(holdObject(ask(napi_get_property_names, toNode(object))));
}

bool NodeRuntime::strictEquals(const Object &a, const Object &b) const {
  return ask<bool>(napi_strict_equals, toNode(a), toNode(b));
}

bool NodeRuntime::instanceOf(const Object &object, const Function &constructor) {
  return ask<bool>(napi_instanceof, toNode(object), toNode(constructor));
}

bool NodeRuntime::isArray(const Object &object) const {
  return ask<bool>(napi_is_array, toNode(object));
}

Array NodeRuntime::createArray(size_t length) {
  return make<Array>(holdObject(ask(napi_create_array_with_length, length)));
}

size_t NodeRuntime::size(const Array &array) {
  return ask<uint32_t>(napi_get_array_length, toNode(array));
}

Value NodeRuntime::getValueAtIndex(const Array &array, size_t index) {
  return fromNode(ask(napi_get_element, toNode(array), index));
}

void NodeRuntime::setValueAtIndexImpl(const Array &array, size_t index, const Value &value) {
  check(napi_set_element(env, toNode(array), index, toNode(value)));
}

bool NodeRuntime::isArrayBuffer(const Object &object) const {
  return ask<bool>(napi_is_arraybuffer, toNode(object));
}

size_t NodeRuntime::size(const ArrayBuffer &buffer) {
  return ask<size_t>(napi_get_arraybuffer_info, toNode(buffer), nullptr);
}

uint8_t *NodeRuntime::data(const ArrayBuffer &buffer) {
  void *bytes;
  ask<size_t>(napi_get_arraybuffer_info, toNode(buffer), &bytes);
  return static_cast<uint8_t *>(bytes);
}

bool NodeRuntime::isFunction(const Object &object) const {
  return ask<napi_valuetype>(napi_typeof, toNode(object)) == napi_function;
}

Value NodeRuntime::call(const Function &function, const Value &self, const Value *args, size_t count) {
  const auto list = toNode(args, count);
  return fromNode(ask(napi_call_function, toNode(self), toNode(function), count, list.data()));
}

Value NodeRuntime::callAsConstructor(const Function &function, const Value *args, size_t count) {
  const auto list = toNode(args, count);
  const napi_value made = ask(napi_new_instance, toNode(function), count, list.data());
  if (promiseWatcher && ask<bool>(napi_is_promise, made)) {
    promiseWatcher->call(*this, fromNode(made));
  }
  return fromNode(made);
}

} // namespace engine
