#pragma once
#include <node_api.h>
#include <ReactCommon/CallInvoker.h>
using namespace facebook;
using namespace facebook::jsi;
#define NO \
  { throw JSINativeException(std::string("JSI shim: unsupported ") + __func__); }
struct NodeRuntime : Runtime {
  napi_env env;
  std::mutex m;
  std::vector<napi_ref> dead;
  explicit NodeRuntime(napi_env e) : env(e) {}
  struct PV : PointerValue {  // strings by value, objects by reference; may die on any thread
    NodeRuntime *rt;
    napi_ref ref;
    std::string s;
    PV(NodeRuntime *r, napi_ref f, std::string t = "") : rt(r), ref(f), s(std::move(t)) {}
    void invalidate() noexcept override {
      if (ref) {
        std::scoped_lock l(rt->m);
        rt->dead.push_back(ref);
      }
      delete this;
    }
  };
  void sweep() {
    std::scoped_lock l(m);
    for (auto r : dead) napi_delete_reference(env, r);
    dead.clear();
  }
  static const PV *pv(const Pointer &p) { return static_cast<const PV *>(getPointerValue(p)); }
  PV *hold(napi_value v) {
    napi_ref r;
    napi_create_reference(env, v, 1, &r);
    return new PV(this, r);
  }
  PV *text(std::string s) { return new PV(this, nullptr, std::move(s)); }
  napi_value nv(const PV *p) const {
    napi_value v;
    if (p->ref)
      napi_get_reference_value(env, p->ref, &v);
    else
      napi_create_string_utf8(env, p->s.data(), p->s.size(), &v);
    return v;
  }
  napi_value nv(const Pointer &p) const { return nv(pv(p)); }
  napi_value nv(const Value &x) const {
    napi_value v;
    if (x.isUndefined())
      napi_get_undefined(env, &v);
    else if (x.isNull())
      napi_get_null(env, &v);
    else if (x.isBool())
      napi_get_boolean(env, x.getBool(), &v);
    else if (x.isNumber())
      napi_create_double(env, x.getNumber(), &v);
    else
      v = nv(static_cast<const PV *>(getPointerValue(x)));
    return v;
  }
  napi_valuetype type(napi_value v) const {
    napi_valuetype t;
    napi_typeof(env, v, &t);
    return t;
  }
  std::string str(napi_value v) {
    size_t n;
    napi_get_value_string_utf8(env, v, nullptr, 0, &n);
    std::string s(n, 0);
    napi_get_value_string_utf8(env, v, s.data(), n + 1, &n);
    return s;
  }
  Value val(napi_value v) {
    switch (type(v)) {
      case napi_null:
        return Value::null();
      case napi_boolean: {
        bool b;
        napi_get_value_bool(env, v, &b);
        return b;
      }
      case napi_number: {
        double d;
        napi_get_value_double(env, v, &d);
        return d;
      }
      case napi_string:
        return make<String>(text(str(v)));
      case napi_object:
      case napi_function:
        return make<Object>(hold(v));
      default:
        return Value::undefined();
    }
  }
  void ok(napi_status s) {
    if (s == napi_ok) return;
    bool p;
    napi_is_exception_pending(env, &p);
    if (!p) throw JSINativeException("Node-API status " + std::to_string(s));
    napi_value e;
    napi_get_and_clear_last_exception(env, &e);
    throw JSError(*this, val(e));
  }
  template <class F>
  napi_value guard(F f) {
    try {
      sweep();
      return f();
    } catch (JSError &e) {
      napi_throw(env, nv(e.value()));
    } catch (std::exception &e) {
      napi_throw_error(env, nullptr, e.what());
    }
    return nullptr;
  }
  template <class T>
  void own(napi_value o, T *p) {
    ok(napi_wrap(
        env, o, p, [](napi_env, void *d, void *) { delete static_cast<T *>(d); }, nullptr, nullptr));
  }
  Object global() override {
    napi_value g;
    napi_get_global(env, &g);
    return make<Object>(hold(g));
  }
  std::string description() override { return "node"; }
  bool isInspectable() override { return false; }
  PointerValue *cloneString(const PointerValue *p) override { return text(static_cast<const PV *>(p)->s); }
  PointerValue *clonePropNameID(const PointerValue *p) override { return cloneString(p); }
  PointerValue *cloneObject(const PointerValue *p) override { return hold(nv(static_cast<const PV *>(p))); }
  PropNameID createPropNameIDFromAscii(const char *s, size_t n) override {
    return make<PropNameID>(text({s, n}));
  }
  PropNameID createPropNameIDFromUtf8(const uint8_t *s, size_t n) override {
    return make<PropNameID>(text({(const char *)s, n}));
  }
  PropNameID createPropNameIDFromString(const String &s) override { return make<PropNameID>(text(pv(s)->s)); }
  String createStringFromAscii(const char *s, size_t n) override { return make<String>(text({s, n})); }
  String createStringFromUtf8(const uint8_t *s, size_t n) override {
    return make<String>(text({(const char *)s, n}));
  }
  std::string utf8(const PropNameID &p) override { return pv(p)->s; }
  std::string utf8(const String &p) override { return pv(p)->s; }
  bool compare(const PropNameID &a, const PropNameID &b) override { return pv(a)->s == pv(b)->s; }
  Object createObject() override {
    napi_value o;
    napi_create_object(env, &o);
    return make<Object>(hold(o));
  }
  std::optional<Function> proxy;
  Object createObject(std::shared_ptr<HostObject> ho) override {
    if (!proxy) {
      napi_value f,
          src = nv(String::createFromAscii(
              *this,
              "(get,set)=>()=>{const p=new Proxy({}, {has:(_,k)=>get(p,k)!==undefined,get:(_,k)=>typeof "
              "k=='string'?get(p,k):undefined,set:(_,k,v)=>(set(p,k,v),true)});return p}"));
      ok(napi_run_script(env, src, &f));
      auto n = PropNameID::forAscii(*this, "trap");
      proxy =
          val(f)
              .getObject(*this)
              .getFunction(*this)
              .call(*this,
                    createFunctionFromHostFunction(n, 2,
                                                   [this](Runtime &r, const Value &, const Value *a, size_t) {
                                                     return getHostObject(a[0].getObject(r))
                                                         ->get(r,
                                                               PropNameID::forString(r, a[1].getString(r)));
                                                   }),
                    createFunctionFromHostFunction(n, 3,
                                                   [this](Runtime &r, const Value &, const Value *a, size_t) {
                                                     getHostObject(a[0].getObject(r))
                                                         ->set(r, PropNameID::forString(r, a[1].getString(r)),
                                                               a[2]);
                                                     return Value();
                                                   }))
              .getObject(*this)
              .getFunction(*this);
    }
    auto o = proxy->call(*this).getObject(*this);
    own(nv(o), new std::shared_ptr<HostObject>(std::move(ho)));
    return o;
  }
  bool isHostObject(const Object &o) const override {
    void *p;
    return !isFunction(o) && napi_unwrap(env, nv(o), &p) == napi_ok;
  }
  std::shared_ptr<HostObject> getHostObject(const Object &o) override {
    void *p;
    ok(napi_unwrap(env, nv(o), &p));
    return *static_cast<std::shared_ptr<HostObject> *>(p);
  }
  template <class K>
  Value get(const Object &o, const K &k) {
    napi_value v;
    ok(napi_get_property(env, nv(o), nv(k), &v));
    return val(v);
  }
  template <class K>
  bool has(const Object &o, const K &k) {
    bool b;
    ok(napi_has_property(env, nv(o), nv(k), &b));
    return b;
  }
  Value getProperty(const Object &o, const PropNameID &k) override { return get(o, k); }
  Value getProperty(const Object &o, const String &k) override { return get(o, k); }
  bool hasProperty(const Object &o, const PropNameID &k) override { return has(o, k); }
  bool hasProperty(const Object &o, const String &k) override { return has(o, k); }
  void setPropertyValue(const Object &o, const PropNameID &k, const Value &v) override {
    ok(napi_set_property(env, nv(o), nv(k), nv(v)));
  }
  void setPropertyValue(const Object &o, const String &k, const Value &v) override {
    ok(napi_set_property(env, nv(o), nv(k), nv(v)));
  }
  bool isArray(const Object &o) const override {
    bool b;
    napi_is_array(env, nv(o), &b);
    return b;
  }
  bool isArrayBuffer(const Object &o) const override {
    bool b;
    napi_is_arraybuffer(env, nv(o), &b);
    return b;
  }
  bool isFunction(const Object &o) const override { return type(nv(o)) == napi_function; }
  Array getPropertyNames(const Object &o) override {
    napi_value v;
    ok(napi_get_property_names(env, nv(o), &v));
    return make<Array>(hold(v));
  }
  Array createArray(size_t n) override {
    napi_value v;
    napi_create_array_with_length(env, n, &v);
    return make<Array>(hold(v));
  }
  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer> b) override {
    napi_value v;
    auto *k = new std::shared_ptr<MutableBuffer>(b);
    ok(napi_create_external_arraybuffer(
        env, b->data(), b->size(),
        [](napi_env, void *, void *h) { delete static_cast<std::shared_ptr<MutableBuffer> *>(h); }, k, &v));
    return make<ArrayBuffer>(hold(v));
  }
  size_t size(const Array &a) override {
    uint32_t n;
    ok(napi_get_array_length(env, nv(a), &n));
    return n;
  }
  size_t size(const ArrayBuffer &a) override {
    size_t n;
    ok(napi_get_arraybuffer_info(env, nv(a), nullptr, &n));
    return n;
  }
  uint8_t *data(const ArrayBuffer &a) override {
    void *p;
    ok(napi_get_arraybuffer_info(env, nv(a), &p, nullptr));
    return (uint8_t *)p;
  }
  Value getValueAtIndex(const Array &a, size_t i) override {
    napi_value v;
    ok(napi_get_element(env, nv(a), i, &v));
    return val(v);
  }
  void setValueAtIndexImpl(const Array &a, size_t i, const Value &v) override {
    ok(napi_set_element(env, nv(a), i, nv(v)));
  }
  struct Host {
    NodeRuntime *rt;
    HostFunctionType fn;
  };
  Function createFunctionFromHostFunction(const PropNameID &name, unsigned, HostFunctionType fn) override {
    auto *h = new Host{this, std::move(fn)};
    napi_value f;
    ok(napi_create_function(
        env, pv(name)->s.c_str(), NAPI_AUTO_LENGTH,
        [](napi_env e, napi_callback_info i) {
          size_t n = 8;
          napi_value a[8], self;
          Host *h;
          napi_get_cb_info(e, i, &n, a, &self, (void **)&h);
          return h->rt->guard([&] {
            Value args[8];
            for (size_t k = 0; k < n && k < 8; k++) args[k] = h->rt->val(a[k]);
            return h->rt->nv(h->fn(*h->rt, h->rt->val(self), args, n));
          });
        },
        h, &f));
    own(f, h);
    return make<Function>(hold(f));
  }
  std::vector<napi_value> list(const Value *a, size_t n) {
    std::vector<napi_value> v;
    for (size_t i = 0; i < n; i++) v.push_back(nv(a[i]));
    return v;
  }
  Value call(const Function &f, const Value &self, const Value *a, size_t n) override {
    napi_value r;
    ok(napi_call_function(env, nv(self), nv(f), n, list(a, n).data(), &r));
    return val(r);
  }
  Value callAsConstructor(const Function &f, const Value *a, size_t n) override {
    napi_value r;
    ok(napi_new_instance(env, nv(f), n, list(a, n).data(), &r));
    bool promise;
    napi_is_promise(env, r, &promise);
    if (promise) onPromise->call(*this, val(r));
    return val(r);
  }
  std::optional<Function> onPromise;
  bool strictEquals(const String &a, const String &b) const override { return pv(a)->s == pv(b)->s; }
  bool strictEquals(const Object &a, const Object &b) const override {
    bool r;
    napi_strict_equals(env, nv(a), nv(b), &r);
    return r;
  }
  bool instanceOf(const Object &o, const Function &f) override {
    bool r;
    ok(napi_instanceof(env, nv(o), nv(f), &r));
    return r;
  }
  void setExternalMemoryPressure(const Object &, size_t) override {}
  Value evaluateJavaScript(const std::shared_ptr<const Buffer> &, const std::string &) override NO
      std::shared_ptr<const PreparedJavaScript> prepareJavaScript(const std::shared_ptr<const Buffer> &,
                                                                  std::string) override NO Value
      evaluatePreparedJavaScript(const std::shared_ptr<const PreparedJavaScript> &) override NO
      void queueMicrotask(const Function &) override NO
      bool drainMicrotasks(int) override NO PointerValue *cloneSymbol(const PointerValue *) override NO
      PointerValue *cloneBigInt(const PointerValue *) override NO PropNameID
      createPropNameIDFromSymbol(const Symbol &) override NO std::string
      symbolToString(const Symbol &) override NO BigInt createBigIntFromInt64(int64_t) override NO BigInt
      createBigIntFromUint64(uint64_t) override NO bool bigintIsInt64(const BigInt &) override NO
      bool bigintIsUint64(const BigInt &) override NO uint64_t truncate(const BigInt &) override NO String
      bigintToString(const BigInt &,
                     int) override NO HostFunctionType &getHostFunction(const Function &) override NO
      bool isHostFunction(const Function &) const override {
    return false;
  }
  bool hasNativeState(const Object &) override { return false; }
  std::shared_ptr<NativeState> getNativeState(const Object &) override NO
      void setNativeState(const Object &, std::shared_ptr<NativeState>) override NO WeakObject
      createWeakObject(const Object &) override NO Value lockWeakObject(const WeakObject &) override NO
      bool strictEquals(const Symbol &, const Symbol &) const override NO
      bool strictEquals(const BigInt &, const BigInt &) const override NO
};
struct Invoker : react::CallInvoker {
  napi_threadsafe_function fn;
  explicit Invoker(NodeRuntime *rt) {
    napi_create_threadsafe_function(
        rt->env, nullptr, nullptr, rt->nv(String::createFromAscii(*rt, "jsi")), 0, 1, nullptr, nullptr, rt,
        [](napi_env e, napi_value, void *c, void *d) {
          std::unique_ptr<react::CallFunc> f(static_cast<react::CallFunc *>(d));
          auto *rt = static_cast<NodeRuntime *>(c);
          if (e)
            rt->guard([&]() -> napi_value {
              (*f)(*rt);
              return nullptr;
            });
        },
        &fn);
    napi_unref_threadsafe_function(rt->env, fn);
  }
  void invokeAsync(react::CallFunc &&f) noexcept override {
    napi_call_threadsafe_function(fn, new react::CallFunc(std::move(f)), napi_tsfn_nonblocking);
  }
  void invokeSync(react::CallFunc &&) override NO
};
