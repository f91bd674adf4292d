// Import this before any app code that uses the audio library.
import {addon, settleEngine} from './phoneLibrary';
import {AudioContext} from 'react-native-audio-api';
import {BLOCK_FRAMES, createRig, type Load, type Rig, SAMPLE_RATE, type Stereo} from './rig';

const BLOCK_SEC = BLOCK_FRAMES / SAMPLE_RATE;

export interface SpeakerHabits {
  /**
   * It pulls this many frames at a time, in whole blocks. JavaScript gets no turn within a pull, so
   * `advance` runs on to the end of one.
   */
  pullFrames?: number;
  /** Only reported: `output()` stays on the context's clock, and is heard this much later. */
  delaySec?: number;
  /** It refuses to start. */
  isBroken?: boolean;
}

export interface PhoneRig extends Rig {
  /** Replaces the speaker's habits, from now on. */
  setSpeaker(habits: SpeakerHabits): void;
  /** The worst timing: `act` reads the clock just before a pull, and its commands land after it. */
  overtake(act: () => void): Promise<void>;
  /**
   * Native nodes still alive after a garbage collection, which needs `node --expose-gc`. Nodes are
   * freed link by link as blocks are rendered, so this moves the clock on a little.
   */
  countNodes(): Promise<number>;
  /** The load of all that was rendered since the last call. */
  takeLoad(): Load;
  close(): Promise<void>;
}

function loadOf(blockSeconds: number[]): Load {
  const shares = blockSeconds.map(seconds => seconds / BLOCK_SEC);
  return {
    share: shares.reduce((sum, share) => sum + share, 0) / shares.length,
    worstBlockShare: shares.reduce((worst, share) => Math.max(worst, share), 0),
    lateBlocks: shares.filter(share => share > 1).length,
  };
}

async function collectGarbage(): Promise<void> {
  if (!globalThis.gc) {
    throw new Error('Counting nodes needs node --expose-gc.');
  }
  globalThis.gc();
  await new Promise(setImmediate); // finalizers run in a later turn
}

/** Plays the speaker for a new running context, or for `given` in whatever state it is. */
export async function openPhoneRig(given?: AudioContext): Promise<PhoneRig> {
  const context = given ?? new AudioContext({sampleRate: SAMPLE_RATE});
  if (!given) {
    await context.resume();
  }
  const native = (context as unknown as {context: object}).context;
  let blockSeconds: number[] = [];
  let speaker: SpeakerHabits = {};

  function render(frames: number): Stereo {
    const [left, right] = [new Float32Array(frames), new Float32Array(frames)];
    const seconds = new Float64Array(frames / BLOCK_FRAMES);
    addon().render(native, left.buffer, right.buffer, seconds.buffer);
    seconds.forEach(each => blockSeconds.push(each));
    return [left, right];
  }

  function takeLoad(): Load {
    const load = loadOf(blockSeconds);
    blockSeconds = [];
    return load;
  }

  const rig = createRig({
    engine: 'phone',
    context,
    pullFrames: () => speaker.pullFrames,
    async step(frames) {
      await settleEngine();
      const piece = render(frames);
      await settleEngine();
      return piece;
    },
    async measureLoad(frames) {
      await settleEngine();
      takeLoad();
      render(frames);
      return takeLoad();
    },
  });

  function setSpeaker(habits: SpeakerHabits): void {
    const {pullFrames = 0, delaySec = 0, isBroken} = (speaker = habits);
    addon().setSpeaker(native, pullFrames / SAMPLE_RATE, delaySec, !isBroken);
  }

  async function overtake(act: () => void): Promise<void> {
    const staleSec = context.currentTime;
    await rig.advance((speaker.pullFrames ?? BLOCK_FRAMES) / SAMPLE_RATE);
    Object.defineProperty(context, 'currentTime', {value: staleSec, configurable: true});
    act();
    Reflect.deleteProperty(context, 'currentTime');
  }

  async function countNodes(): Promise<number> {
    const counts: number[] = [];
    while (counts.length < 4 || counts.at(-1) !== counts.at(-4)) {
      await collectGarbage();
      await rig.advance(8 * BLOCK_SEC);
      counts.push(addon().countNodes(native));
    }
    return counts[counts.length - 1];
  }

  return {...rig, setSpeaker, overtake, countNodes, takeLoad, close: () => context.close()};
}
