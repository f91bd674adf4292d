// The browser's sources. Its plain source cannot blend a seam, and its stretcher is a worklet.
import type {AudioContext as LibraryContext} from 'react-native-audio-api';
import {type Course, isPlain} from './course';
import type {Song, Span} from './song';
import type {Sources} from './sourceContract';
import {BLOCK_SEC, openStretcher, type Stretcher} from './stretcher.web';

const SEAM_SEC = 0.005;
/** The worklet starts this early, to be at full level when it is first heard. */
const RUN_UP_SEC = 0.1;

/** A copy of `buffer` from `first` to the loop's end, which fades into what leads to its start. */
function copyWithSeam(buffer: AudioBuffer, first: number, {start, end}: Span): AudioBuffer {
  const {numberOfChannels, sampleRate} = buffer;
  const copy = new AudioBuffer({numberOfChannels, sampleRate, length: end - first});
  const seam = Math.min(Math.round(SEAM_SEC * sampleRate), (end - start) >> 1);
  for (let channel = 0; channel < numberOfChannels; channel++) {
    const [song, passage] = [buffer.getChannelData(channel), copy.getChannelData(channel)];
    passage.set(song.subarray(first, end));
    for (let left = 1; left <= seam; left++) {
      // Before the song's first frame, its mirror image keeps both level and slope.
      const lead = start >= left ? song[start - left] : 2 * song[0] - song[left - start];
      passage[end - first - left] = lead + ((song[end - left] - lead) * left) / seam;
    }
  }
  return copy;
}

export function createSources(library: LibraryContext): Sources {
  const context = (library as unknown as {context: BaseAudioContext}).context;
  const {sampleRate} = context;
  /** By channel count. A worklet is never freed, so each is used again. */
  const stretchers = new Map<number, Stretcher>();
  let held: {song: Song; stretcher: Stretcher} | null = null;
  const latestCourses = new WeakMap<Stretcher, Course>();

  const bufferOf = (song: Song): AudioBuffer =>
    (song.buffer as unknown as {buffer: AudioBuffer}).buffer;

  function release(): void {
    void held?.stretcher.dropBuffers();
    held = null;
  }

  function startPlain(song: Song, {from, loop, heardAtSec}: Course, output: AudioNode): () => void {
    const first = loop ? Math.min(from, loop.start) : 0;
    const source = new AudioBufferSourceNode(context, {
      buffer: loop ? copyWithSeam(bufferOf(song), first, loop) : bufferOf(song),
      ...(loop && {
        loop: true,
        loopStart: (loop.start - first) / sampleRate,
        loopEnd: (loop.end - first) / sampleRate,
      }),
    });
    source.connect(output);
    source.start(heardAtSec, (from - first) / sampleRate);
    return () => source.stop();
  }

  /** The worklet needs its own copy, which a song gets only once it is stretched. */
  function stretcherHolding(song: Song): Stretcher {
    if (held?.song !== song) {
      release();
      const buffer = bufferOf(song);
      held = {song, stretcher: stretchers.get(buffer.numberOfChannels) as Stretcher};
      void held.stretcher.addBuffers(song.samples.channels.map((_, n) => buffer.getChannelData(n)));
    }
    return held.stretcher;
  }

  function startStretched(song: Song, course: Course, output: AudioNode): () => void {
    const {from, loop, heardAtSec, rate, semitones} = course;
    const stretcher = stretcherHolding(song);
    latestCourses.set(stretcher, course);
    void stretcher.schedule({
      active: true,
      output: heardAtSec - RUN_UP_SEC,
      input: from / sampleRate - RUN_UP_SEC * rate,
      rate,
      semitones,
      loopStart: (loop?.start ?? 0) / sampleRate,
      loopEnd: (loop?.end ?? 0) / sampleRate,
    });
    stretcher.connect(output);
    return () => {
      stretcher.disconnect(output);
      if (latestCourses.get(stretcher) === course) {
        const stopSec = Math.max(context.currentTime, heardAtSec - RUN_UP_SEC);
        void stretcher.schedule({active: false, output: stopSec});
      }
    };
  }

  return {
    async prepare({buffer: {numberOfChannels}}) {
      if (!stretchers.has(numberOfChannels)) {
        stretchers.set(numberOfChannels, await openStretcher(context, numberOfChannels));
      }
    },
    release,
    latencySec: pace => (isPlain(pace) ? 0 : BLOCK_SEC / 2 + RUN_UP_SEC),
    start(song, course, output) {
      const start = isPlain(course) ? startPlain : startStretched;
      return start(song, course, (output as unknown as {node: AudioNode}).node);
    },
  };
}
