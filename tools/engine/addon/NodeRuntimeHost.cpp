// Native objects, functions and memory as JavaScript sees them. Each lives until it is collected.
#include "NodeRuntime.h"

namespace engine {
namespace {

/// Node-API cannot intercept properties, so a host object is a Proxy whose traps are native.
constexpr char kProxyFactory[] = R"js((get, set) => () => {
  const read = key => (typeof key === 'string' ? get(proxy, key) : undefined);
  const proxy = new Proxy({}, {
    has: (_, key) => read(key) !== undefined,
    get: (_, key) => read(key),
    set: (_, key, value) => (set(proxy, key, value), true),
  });
  return proxy;
})js";

struct HostFunction {
  NodeRuntime &runtime;
  HostFunctionType body;
};

template <class Owned>
void deleteOwned(napi_env, void *, void *owned) {
  delete static_cast<Owned *>(owned);
}

napi_value callHostFunction(napi_env env, napi_callback_info call) {
  size_t count = 0;
  napi_value self;
  void *data;
  napi_get_cb_info(env, call, &count, nullptr, &self, &data);
  // The library reads optional arguments past `count`; Node-API fills those in as undefined.
  size_t capacity = count + 4;
  std::vector<napi_value> given(capacity);
  napi_get_cb_info(env, call, &capacity, given.data(), nullptr, nullptr);

  auto *host = static_cast<HostFunction *>(data);
  NodeRuntime &runtime = host->runtime;
  return runtime.enter([&] {
    std::vector<Value> args;
    for (napi_value each : given) {
      args.push_back(runtime.fromNode(each));
    }
    return runtime.toNode(host->body(runtime, runtime.fromNode(self), args.data(), count));
  });
}

} // namespace

Function NodeRuntime::createProxyFactory() {
  const auto get = [this](Runtime &, const Value &, const Value *args, size_t) {
    const auto key = PropNameID::forString(*this, args[1].getString(*this));
    return getHostObject(args[0].getObject(*this))->get(*this, key);
  };
  const auto set = [this](Runtime &, const Value &, const Value *args, size_t) {
    const auto key = PropNameID::forString(*this, args[1].getString(*this));
    getHostObject(args[0].getObject(*this))->set(*this, key, args[2]);
    return Value();
  };
  const auto name = PropNameID::forAscii(*this, "trap");
  const napi_value script = ask(napi_create_string_utf8, kProxyFactory, NAPI_AUTO_LENGTH);
  const auto withTraps = make<Function>(holdObject(ask(napi_run_script, script)));
  const auto factory = withTraps.call(
      *this,
      createFunctionFromHostFunction(name, 2, get),
      createFunctionFromHostFunction(name, 3, set));
  return factory.getObject(*this).getFunction(*this);
}

Object NodeRuntime::createObject(std::shared_ptr<HostObject> host) {
  if (!proxyFactory_) {
    proxyFactory_ = createProxyFactory();
  }
  auto proxy = proxyFactory_->call(*this).getObject(*this);
  auto *owned = new std::shared_ptr(std::move(host));
  check(napi_wrap(env, toNode(proxy), owned, deleteOwned<std::shared_ptr<HostObject>>, owned, nullptr));
  return proxy;
}

bool NodeRuntime::isHostObject(const Object &object) const {
  void *host;
  return !isFunction(object) && napi_unwrap(env, toNode(object), &host) == napi_ok;
}

std::shared_ptr<HostObject> NodeRuntime::getHostObject(const Object &object) {
  return *static_cast<std::shared_ptr<HostObject> *>(ask<void *>(napi_unwrap, toNode(object)));
}

Function
NodeRuntime::createFunctionFromHostFunction(const PropNameID &name, unsigned, HostFunctionType body) {
  auto *owned = new HostFunction{*this, std::move(body)};
  const napi_value function =
      ask(napi_create_function, textOf(name).c_str(), NAPI_AUTO_LENGTH, callHostFunction, owned);
  check(napi_wrap(env, function, owned, deleteOwned<HostFunction>, owned, nullptr));
  return make<Function>(holdObject(function));
}

ArrayBuffer NodeRuntime::createArrayBuffer(std::shared_ptr<MutableBuffer> memory) {
  return make<ArrayBuffer>(holdObject(ask(
      napi_create_external_arraybuffer,
      memory->data(),
      memory->size(),
      deleteOwned<std::shared_ptr<MutableBuffer>>,
      new std::shared_ptr(memory))));
}

} // namespace engine
