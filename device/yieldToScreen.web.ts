/** A message, since browsers hold back repeated timers for 4 ms and Safari has no idle callback. */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
