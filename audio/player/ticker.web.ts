import type {AudioContext} from 'react-native-audio-api';

const TICK_MS = 20;

/** Calls `onTick` while the context runs. Browsers keep the timers of a page that makes sound. */
export function createTicker(context: AudioContext, onTick: () => void): () => void {
  const native = (context as unknown as {context: globalThis.AudioContext}).context;
  let timer: ReturnType<typeof setInterval> | undefined;
  const follow = (): void => {
    clearInterval(timer);
    timer = native.state === 'running' ? setInterval(onTick, TICK_MS) : undefined;
  };
  native.addEventListener('statechange', follow);
  follow();
  // Safari lets a context run only if it first did so in a gesture, and play may follow a load.
  for (const gesture of ['click', 'keydown']) {
    document.addEventListener(gesture, () => native.resume(), {once: true, capture: true});
  }
  return () => {};
}
