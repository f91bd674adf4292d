// Runs in the browser: a rig on an OfflineAudioContext that is stepped with suspend().
import * as library from 'react-native-audio-api';
import {createRig, type Rig, SAMPLE_RATE, STEP_FRAMES, type Stereo} from './rig';
import {runScene, type Scene} from './runScene';

/** An offline context has a fixed length; this allows for rounding and a last suspend(). */
const SPARE_SEC = 1;

/** An offline context gives its output only at the end, so analysers pick it up on the way. */
function tapOutput(native: OfflineAudioContext): {
  input: AudioNode;
  latest(frames: number): Stereo;
} {
  const input = new GainNode(native, {channelCount: 2, channelCountMode: 'explicit'});
  const splitter = input.connect(native.createChannelSplitter(2));
  input.connect(native.destination);
  const [left, right] = [0, 1].map(channel => {
    const analyser = new AnalyserNode(native, {fftSize: STEP_FRAMES});
    splitter.connect(analyser, channel);
    return (frames: number) => {
      const samples = new Float32Array(STEP_FRAMES);
      analyser.getFloatTimeDomainData(samples);
      return samples.subarray(STEP_FRAMES - frames);
    };
  });
  return {input, latest: frames => [left(frames), right(frames)]};
}

/** An offline context renders faster than a message reaches its worklet, which answers each. */
function watchWorklets(): () => Promise<unknown> {
  const answers: Promise<unknown>[] = [];
  globalThis.AudioWorkletNode = class extends AudioWorkletNode {
    constructor(...args: ConstructorParameters<typeof AudioWorkletNode>) {
      super(...args);
      const {port} = this;
      const post = port.postMessage.bind(port) as (...all: unknown[]) => void;
      const waiting: ((answer: unknown) => void)[] = [];
      port.addEventListener('message', answer => waiting.shift()?.(answer));
      port.postMessage = (...all: unknown[]) => {
        answers.push(new Promise(resolve => waiting.push(resolve)));
        post(...all);
      };
    }
  };
  return () => Promise.all(answers.splice(0));
}

function openChromiumRig(seconds: number): Rig {
  const length = Math.ceil((seconds + SPARE_SEC) * SAMPLE_RATE);
  const context = new library.OfflineAudioContext(2, length, SAMPLE_RATE);
  const native = (context as unknown as {context: OfflineAudioContext}).context;
  const tap = tapOutput(native);
  Object.assign(context.destination, {node: tap.input});
  const workletsReady = watchWorklets();
  let renderedFrames = 0;

  async function render(frames: number): Promise<void> {
    await workletsReady();
    const isFirst = renderedFrames === 0;
    renderedFrames += frames;
    if (renderedFrames >= length) {
      throw new Error(`The scene ran past the ${seconds} s that it was given.`);
    }
    // Half a frame early, since Chromium rounds the time up to a block.
    const reached = native.suspend((renderedFrames - 0.5) / SAMPLE_RATE);
    void (isFirst ? native.startRendering() : native.resume());
    await reached;
  }

  return createRig({
    engine: 'chromium',
    context: context as unknown as library.AudioContext,
    async step(frames) {
      await render(frames);
      return tap.latest(frames);
    },
    async measureLoad(frames) {
      const startMs = performance.now();
      await render(frames);
      const share = (performance.now() - startMs) / 1000 / (frames / SAMPLE_RATE);
      return {share, worstBlockShare: null, lateBlocks: null};
    },
  });
}

/** Posts the audio to `outputUrl`, left then right, and returns the scene's result. */
export async function playInPage(
  scenes: Record<string, Scene>,
  name: string,
  args: unknown,
  seconds: number,
  outputUrl: string,
): Promise<unknown> {
  const {left, right, result} = await runScene(
    openChromiumRig(seconds),
    scenes,
    name,
    args,
    seconds,
  );
  await fetch(outputUrl, {method: 'POST', body: new Blob([left, right] as BlobPart[])});
  return result;
}
