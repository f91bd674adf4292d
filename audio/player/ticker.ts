import type {AudioBufferSourceNode, AudioContext} from 'react-native-audio-api';
import {BLOCK_FRAMES} from '../block';

const TICK_MS = 20;

/**
 * Calls `onTick` while the context runs. Timers stop on a locked phone, so the ticks are a silent
 * source's position events. Returns a function to call before the context is first needed.
 */
export function createTicker(context: AudioContext, onTick: () => void): () => void {
  let source: AudioBufferSourceNode | undefined;
  return () => {
    if (!source) {
      source = context.createBufferSource();
      source.buffer = context.createBuffer(1, BLOCK_FRAMES, context.sampleRate);
      source.loop = true;
      source.onPositionChangedInterval = TICK_MS;
      source.onPositionChanged = onTick;
      source.connect(context.destination);
      source.start();
    }
  };
}
