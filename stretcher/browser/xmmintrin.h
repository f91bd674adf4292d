// The few SSE operations that pffft uses, as vector arithmetic that compiles to WebAssembly's own.
#pragma once

typedef float __m128 __attribute__((vector_size(16)));

#define _mm_setzero_ps() ((__m128){0, 0, 0, 0})
#define _mm_set1_ps(x) ((__m128){x, x, x, x})
#define _mm_add_ps(a, b) ((a) + (b))
#define _mm_sub_ps(a, b) ((a) - (b))
#define _mm_mul_ps(a, b) ((a) * (b))
#define _mm_unpacklo_ps(a, b) __builtin_shufflevector(a, b, 0, 4, 1, 5)
#define _mm_unpackhi_ps(a, b) __builtin_shufflevector(a, b, 2, 6, 3, 7)
#define _MM_SHUFFLE(d, c, b, a) a, b, c + 4, d + 4
#define _mm_shuffle_ps(a, b, order) __builtin_shufflevector(a, b, order)
#define _MM_TRANSPOSE4_PS(a, b, c, d) \
  do { \
    const __m128 ab0 = _mm_unpacklo_ps(a, b), ab1 = _mm_unpackhi_ps(a, b); \
    const __m128 cd0 = _mm_unpacklo_ps(c, d), cd1 = _mm_unpackhi_ps(c, d); \
    a = __builtin_shufflevector(ab0, cd0, 0, 1, 4, 5); \
    b = __builtin_shufflevector(ab0, cd0, 2, 3, 6, 7); \
    c = __builtin_shufflevector(ab1, cd1, 0, 1, 4, 5); \
    d = __builtin_shufflevector(ab1, cd1, 2, 3, 6, 7); \
  } while (0)
