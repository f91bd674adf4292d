/**
 * Resolves once waiting touches, events and renders have run. A timer would wait for the next frame,
 * and stop on a locked phone; an idle callback is simply last in React Native's own queue.
 */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve()));
}
