// The part of JSI that the audio library does not use. A call that arrives here names itself.
#pragma once

#include <jsi/jsi.h>

#define UNUSED(Result, name, ...)                                        \
  Result name __VA_ARGS__ override {                                     \
    throw JSINativeException("JSI's " #name " is not written for Node"); \
  }

namespace engine {

using namespace facebook::jsi;

class PartialRuntime : public Runtime {
  using Source = const std::shared_ptr<const Buffer> &;
  using Prepared = std::shared_ptr<const PreparedJavaScript>;

 public:
  bool isInspectable() override { return false; }
  bool isHostFunction(const Function &) const override { return false; }
  bool hasNativeState(const Object &) override { return false; }
  void setExternalMemoryPressure(const Object &, size_t) override {}

  UNUSED(Value, evaluateJavaScript, (Source, const std::string &))
  UNUSED(Prepared, prepareJavaScript, (Source, std::string))
  UNUSED(Value, evaluatePreparedJavaScript, (const Prepared &))
  UNUSED(void, queueMicrotask, (const Function &))
  UNUSED(bool, drainMicrotasks, (int))
  UNUSED(PointerValue *, cloneSymbol, (const PointerValue *))
  UNUSED(PropNameID, createPropNameIDFromSymbol, (const Symbol &))
  UNUSED(std::string, symbolToString, (const Symbol &))
  UNUSED(bool, strictEquals, (const Symbol &, const Symbol &) const)
  UNUSED(PointerValue *, cloneBigInt, (const PointerValue *))
  UNUSED(BigInt, createBigIntFromInt64, (int64_t))
  UNUSED(BigInt, createBigIntFromUint64, (uint64_t))
  UNUSED(bool, bigintIsInt64, (const BigInt &))
  UNUSED(bool, bigintIsUint64, (const BigInt &))
  UNUSED(uint64_t, truncate, (const BigInt &))
  UNUSED(String, bigintToString, (const BigInt &, int))
  UNUSED(bool, strictEquals, (const BigInt &, const BigInt &) const)
  UNUSED(HostFunctionType &, getHostFunction, (const Function &))
  UNUSED(std::shared_ptr<NativeState>, getNativeState, (const Object &))
  UNUSED(void, setNativeState, (const Object &, std::shared_ptr<NativeState>))
  UNUSED(WeakObject, createWeakObject, (const Object &))
  UNUSED(Value, lockWeakObject, (const WeakObject &))
};

} // namespace engine

#undef UNUSED
