// Values, strings and errors on their way between Node-API and JSI.
#include "NodeRuntime.h"

namespace engine {

void NodeRuntime::Handle::invalidate() noexcept {
  if (object) {
    std::scoped_lock lock(runtime.releasedMutex_);
    runtime.released_.push_back(object);
  }
  delete this;
}

NodeRuntime::Handle *NodeRuntime::holdObject(napi_value object) {
  return new Handle(*this, ask<napi_ref>(napi_create_reference, object, 1), "");
}

NodeRuntime::Handle *NodeRuntime::holdText(std::string text) {
  return new Handle(*this, nullptr, std::move(text));
}

const std::string &NodeRuntime::textOf(const Pointer &pointer) {
  return static_cast<const Handle *>(getPointerValue(pointer))->text;
}

napi_value NodeRuntime::toNode(const PointerValue *pointer) const {
  const auto *handle = static_cast<const Handle *>(pointer);
  return handle->object ? ask(napi_get_reference_value, handle->object)
                        : ask(napi_create_string_utf8, handle->text.data(), handle->text.size());
}

napi_value NodeRuntime::toNode(const Value &value) const {
  if (value.isUndefined()) return ask(napi_get_undefined);
  if (value.isNull()) return ask(napi_get_null);
  if (value.isBool()) return ask(napi_get_boolean, value.getBool());
  if (value.isNumber()) return ask(napi_create_double, value.getNumber());
  return toNode(getPointerValue(value));
}

std::vector<napi_value> NodeRuntime::toNode(const Value *values, size_t count) const {
  std::vector<napi_value> list;
  for (const Value &value : std::span(values, count)) {
    list.push_back(toNode(value));
  }
  return list;
}

Value NodeRuntime::fromNode(napi_value value) {
  switch (ask<napi_valuetype>(napi_typeof, value)) {
    case napi_null:
      return Value::null();
    case napi_boolean:
      return ask<bool>(napi_get_value_bool, value);
    case napi_number:
      return ask<double>(napi_get_value_double, value);
    case napi_string: {
      std::string text(ask<size_t>(napi_get_value_string_utf8, value, nullptr, 0), '\0');
      ask<size_t>(napi_get_value_string_utf8, value, text.data(), text.size() + 1);
      return make<String>(holdText(std::move(text)));
    }
    case napi_object:
    case napi_function:
      return make<Object>(holdObject(value));
    default:
      return Value::undefined();
  }
}

void NodeRuntime::check(napi_status status) const {
  if (status == napi_ok) {
    return;
  }
  if (!ask<bool>(napi_is_exception_pending)) {
    throw JSINativeException("Node-API failed with status " + std::to_string(status));
  }
  auto &runtime = const_cast<NodeRuntime &>(*this);
  throw JSError(runtime, runtime.fromNode(ask(napi_get_and_clear_last_exception)));
}

napi_value NodeRuntime::enter(const std::function<napi_value()> &body) {
  {
    std::scoped_lock lock(releasedMutex_);
    for (napi_ref reference : std::exchange(released_, {})) {
      napi_delete_reference(env, reference);
    }
  }
  try {
    return body();
  } catch (JSError &error) {
    napi_throw(env, toNode(error.value()));
  } catch (std::exception &error) {
    napi_throw_error(env, nullptr, error.what());
  }
  return nullptr;
}

Object NodeRuntime::global() {
  return make<Object>(holdObject(ask(napi_get_global)));
}

Runtime::PointerValue *NodeRuntime::cloneString(const PointerValue *string) {
  return holdText(static_cast<const Handle *>(string)->text);
}

Runtime::PointerValue *NodeRuntime::clonePropNameID(const PointerValue *name) {
  return cloneString(name);
}

PropNameID NodeRuntime::createPropNameIDFromAscii(const char *text, size_t length) {
  return make<PropNameID>(holdText({text, length}));
}

PropNameID NodeRuntime::createPropNameIDFromUtf8(const uint8_t *text, size_t length) {
  return make<PropNameID>(holdText({text, text + length}));
}

PropNameID NodeRuntime::createPropNameIDFromString(const String &string) {
  return make<PropNameID>(holdText(textOf(string)));
}

String NodeRuntime::createStringFromAscii(const char *text, size_t length) {
  return make<String>(holdText({text, length}));
}

String NodeRuntime::createStringFromUtf8(const uint8_t *text, size_t length) {
  return make<String>(holdText({text, text + length}));
}

std::string NodeRuntime::utf8(const PropNameID &name) {
  return textOf(name);
}

std::string NodeRuntime::utf8(const String &string) {
  return textOf(string);
}

bool NodeRuntime::compare(const PropNameID &a, const PropNameID &b) {
  return textOf(a) == textOf(b);
}

bool NodeRuntime::strictEquals(const String &a, const String &b) const {
  return textOf(a) == textOf(b);
}

} // namespace engine
