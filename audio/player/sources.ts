// The phone's sources. The engine's patches blend a loop's seam and play a stretched song out.
import {type AudioBuffer, AudioBufferSourceNode, type AudioContext} from 'react-native-audio-api';
import {isPlain, type Pace} from './course';
import type {Sources} from './sourceContract';

/** The stretcher fills this much input, at the new pitch, before its first output. */
const FILL_SEC = 0.13;
/** It then fades in over half a window. */
const HALF_WINDOW_SEC = 0.02;

function latencySec(pace: Pace): number {
  return isPlain(pace) ? 0 : (FILL_SEC * 2 ** (pace.semitones / 12)) / pace.rate + HALF_WINDOW_SEC;
}

export function createSources(context: AudioContext): Sources {
  // The engine rounds times down to frames, and blends a seam only if `loopStart` is above 0.
  const secondsOf = (frame: number): number => (frame + 0.25) / context.sampleRate;

  return {
    prepare: async () => {},
    release: () => {},
    latencySec,
    start(song, course, output) {
      const source = new AudioBufferSourceNode(context, {
        // Assigning `buffer` later would tell Hermes that each source weighs a whole song.
        buffer: (song.buffer as unknown as {buffer: AudioBuffer}).buffer,
        pitchCorrection: !isPlain(course),
        playbackRate: course.rate,
        detune: course.semitones * 100,
      });
      // Not among the options, which hold these in single precision.
      if (course.loop) {
        source.loop = true;
        source.loopStart = secondsOf(course.loop.start);
        source.loopEnd = secondsOf(course.loop.end);
      }
      source.connect(output);
      const startSec = Math.max(0, course.heardAtSec - latencySec(course));
      source.start(secondsOf(startSec * context.sampleRate), secondsOf(course.from));
      return () => source.stop();
    },
  };
}
