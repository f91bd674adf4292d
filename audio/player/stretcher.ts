import type {AudioContext} from 'react-native-audio-api';
import type {Stretcher} from './stretcherContract';

/** See stretcher/phone.cpp. It takes the engine's own objects, which the library's classes wrap. */
interface NativeStretcher {
  connect(node: unknown): void;
  play(buffer: unknown, fields: number[]): void;
  stop(): void;
  muteBass(muted: boolean): void;
}

export async function openStretcher(context: AudioContext): Promise<Stretcher> {
  const engine = (context as unknown as {context: {createStretcher(): NativeStretcher}}).context;
  const native = engine.createStretcher();
  let held: unknown;
  return {
    connect: output => native.connect((output as unknown as {node: unknown}).node),
    hold(buffer) {
      held = (buffer as unknown as {buffer: unknown} | null)?.buffer;
    },
    play: fields => native.play(held, fields),
    stop: () => native.stop(),
    muteBass: muted => native.muteBass(muted),
  };
}
