// The audio library's Signalsmith worklet, used directly: the library's wrapper makes a worklet
// and a copy of the song for every source, and offers neither four channels nor a block length.

/** Times are in seconds. From `output` on, the worklet plays its buffer from `input`. */
interface Segment {
  output: number;
  active: boolean;
  input?: number;
  rate?: number;
  semitones?: number;
  loopStart?: number;
  loopEnd?: number;
}

export interface Stretcher extends AudioWorkletNode {
  configure(config: {blockMs: number; intervalMs: number}): Promise<unknown>;
  addBuffers(channels: Float32Array[]): Promise<unknown>;
  dropBuffers(): Promise<unknown>;
  schedule(segment: Segment): Promise<unknown>;
}

type Factory = (context: BaseAudioContext, options: AudioWorkletNodeOptions) => Promise<Stretcher>;

/** Shorter blocks, or longer steps between them, make bass notes sharp. */
export const BLOCK_SEC = 0.32;
const STEP_MS = 25;

// Not bundled, since it builds the worklet from its own text. web/audioPlugin.mts serves it.
const MODULE_URL = new URL('react-native-audio-api/signalsmithStretch.mjs', document.baseURI).href;

export async function openStretcher(
  context: BaseAudioContext,
  channels: number,
): Promise<Stretcher> {
  const factory: Factory = (await import(/* @vite-ignore */ MODULE_URL)).default;
  const stretcher = await factory(context, {outputChannelCount: [channels]});
  await stretcher.configure({blockMs: BLOCK_SEC * 1000, intervalMs: STEP_MS});
  // The worklet ends for good if it ever runs unconnected.
  stretcher.connect(new GainNode(context, {gain: 0})).connect(context.destination);
  return stretcher;
}
