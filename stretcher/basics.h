#pragma once

#include <algorithm>
#include <array>
#include <cmath>
#include <cstdint>
#include <cstring>
#include <vector>

namespace stretcher {

/// A place on a timeline, in frames.
using Frame = int64_t;
/// Work, in about the microseconds that it takes a desktop core.
using Cost = int;
using Floats = std::vector<float>;

constexpr int BLOCK = 128;
constexpr double PI = 3.14159265358979323846;

/// Four floats at once, which the compiler maps to NEON, SSE or WebAssembly's vectors.
using Quad = float __attribute__((vector_size(16)));

inline Quad load(const float *from) {
  Quad quad;
  std::memcpy(&quad, from, sizeof quad);
  return quad;
}

inline void store(float *to, Quad quad) {
  std::memcpy(to, &quad, sizeof quad);
}

inline Quad least(Quad a, Quad b) {
  return a < b ? a : b;
}

inline Quad most(Quad a, Quad b) {
  return b < a ? a : b;
}

inline float total(Quad quad) {
  return (quad[0] + quad[1]) + (quad[2] + quad[3]);
}

/// Rises from 0 to 1 as `x` does, with no corner at either end.
inline float ramp(float x) {
  x = std::clamp(x, 0.f, 1.f);
  return x * x * (3 - 2 * x);
}

} // namespace stretcher
