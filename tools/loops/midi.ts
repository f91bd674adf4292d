import type {Part} from './arrange';
import type {PlayedNote} from './perform';

// At MIDI's default tempo of two quarter notes a second, this makes a tick a millisecond.
const TICKS_PER_QUARTER = 500;
const DRUM_CHANNEL = 9;
const PAN = 10;
const REVERB_SEND = 91;
const REVERB = {drums: 30, band: 60, bass: 0};

function variableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) {
    bytes.unshift((rest & 0x7f) | 0x80);
  }
  return bytes;
}

function chunk(name: string, bytes: number[]): Buffer {
  const header = Buffer.alloc(8);
  header.write(name);
  header.writeUInt32BE(bytes.length, 4);
  return Buffer.concat([header, Buffer.from(bytes)]);
}

/** A standard MIDI file of one part that lasts until `endSec`. */
export function midiFile(part: Part, notes: PlayedNote[], endSec: number): Buffer {
  const channel = part.role === 'drums' ? DRUM_CHANNEL : 0;
  const events = [
    {sec: 0, bytes: [0xc0 | channel, part.program]},
    {sec: 0, bytes: [0xb0 | channel, PAN, Math.round(64 + 63 * part.pan)]},
    {sec: 0, bytes: [0xb0 | channel, REVERB_SEND, REVERB[part.role]]},
    ...notes.map(({key, velocity, onSec}) => ({
      sec: onSec,
      bytes: [0x90 | channel, key, velocity],
    })),
    // Drums ring for as long as they ring.
    ...(part.role === 'drums' ? [] : notes).map(({key, offSec}) => ({
      sec: offSec,
      bytes: [0x80 | channel, key, 0],
    })),
    {sec: endSec, bytes: [0xff, 0x2f, 0]},
  ]
    .map(({sec, bytes}) => ({tick: Math.round(sec * 2 * TICKS_PER_QUARTER), bytes}))
    .sort((a, b) => a.tick - b.tick);
  const track = events.flatMap(({tick, bytes}, index) => [
    ...variableLength(tick - (events[index - 1]?.tick ?? 0)),
    ...bytes,
  ]);
  const header = [0, 0, 0, 1, TICKS_PER_QUARTER >> 8, TICKS_PER_QUARTER & 0xff];
  return Buffer.concat([chunk('MThd', header), chunk('MTrk', track)]);
}
