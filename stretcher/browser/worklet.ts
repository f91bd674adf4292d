// Runs stretcher.wasm on the browser's audio thread.

export type Message =
  | {kind: 'hold'; channels: Float32Array[]}
  | {kind: 'play'; fields: number[]}
  | {kind: 'stop'}
  | {kind: 'muteBass'; muted: boolean};

/** See exports.cpp. Pointers are byte offsets into `memory`. */
interface Exports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  open(sampleRate: number): number;
  play(songId: number, channels: number, frames: number): void;
  stop(): void;
  render(now: number, bassMuted: number): number;
}

declare const sampleRate: number;
declare const currentFrame: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: unknown): void;

/** A song that was stopped has faded out by then. */
const FADED_FRAMES = 4096;

class StretcherProcessor extends AudioWorkletProcessor {
  private readonly wasm: Exports;
  private readonly floats: Float32Array;
  private readonly fields: Float64Array;
  private song: Float32Array[] = [];
  private before: {song: Float32Array[]; silentFrom: number} | null = null;
  private songId = 0;
  private silentFrom = 0;
  private bassMuted = false;
  private nextFrame = 0;

  constructor({processorOptions}: {processorOptions: {code: ArrayBuffer}}) {
    super();
    const module = new WebAssembly.Module(processorOptions.code);
    const instance = new WebAssembly.Instance(module, {worklet: {copy: this.copy.bind(this)}});
    this.wasm = instance.exports as unknown as Exports;
    this.wasm._initialize();
    const fieldsAt = this.wasm.open(sampleRate);
    // The memory does not grow after `open`, so these views last.
    this.floats = new Float32Array(this.wasm.memory.buffer);
    this.fields = new Float64Array(this.wasm.memory.buffer, fieldsAt);
    // It answers when it is ready, and after each message, so that an offline render can wait for it.
    this.port.onmessage = ({data}: MessageEvent<Message>) => {
      this.take(data);
      this.port.postMessage(null);
    };
    this.port.postMessage(null);
  }

  process(_: unknown, outputs: Float32Array[][]): boolean {
    const left = outputs[0][0];
    const right = outputs[0][1];
    // Chromium leaves `currentFrame` as it was for a block if the page is busy with the graph.
    const now = Math.max(currentFrame, this.nextFrame);
    this.nextFrame = now + left.length;
    const at = this.wasm.render(now, Number(this.bassMuted)) / 4;
    for (let i = 0; i < left.length; i++) {
      left[i] = this.floats[at + i];
      right[i] = this.floats[at + left.length + i];
    }
    this.dropFadedSong();
    return true;
  }

  private take(message: Message): void {
    switch (message.kind) {
      case 'hold':
        this.before = {song: this.song, silentFrom: this.silentFrom};
        this.song = message.channels;
        this.songId++;
        return this.dropFadedSong();
      case 'play':
        this.fields.set(message.fields);
        this.silentFrom = Infinity;
        return this.wasm.play(this.songId, this.song.length, this.song[0].length);
      case 'stop':
        this.silentFrom = Math.min(this.silentFrom, currentFrame + FADED_FRAMES);
        return this.wasm.stop();
      case 'muteBass':
        this.bassMuted = message.muted;
    }
  }

  private dropFadedSong(): void {
    if (this.before && currentFrame >= this.before.silentFrom) {
      this.before = null;
    }
  }

  private copy(songId: number, to: number, channel: number, from: number, count: number): void {
    const {floats} = this;
    const age = this.songId - songId;
    const samples = age === 0 ? this.song[channel] : age === 1 && this.before?.song[channel];
    // Sample by sample, since `subarray` would leave garbage on this thread.
    for (let i = 0, at = to / 4; i < count; i++) {
      floats[at + i] = samples ? samples[from + i] : 0;
    }
  }
}

registerProcessor('stretcher', StretcherProcessor);
