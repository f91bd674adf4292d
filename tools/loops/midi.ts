import {type MidiEvent, writeMidi} from 'midi-file';
import type {Part} from './arrange';
import type {PlayedNote} from './perform';

// At MIDI's default tempo of two quarter notes a second, this makes a tick a millisecond.
const TICKS_PER_QUARTER = 500;
const DRUM_CHANNEL = 9;
const PAN = 10;
const REVERB_SEND = 91;
const REVERB = {drums: 30, band: 60, bass: 0};

/** A standard MIDI file of one part that lasts until `endSec`. */
export function midiFile(part: Part, notes: PlayedNote[], endSec: number): Uint8Array {
  const channel = part.role === 'drums' ? DRUM_CHANNEL : 0;
  // Times count from the start until the events are in order.
  const at = (sec: number): {channel: number; deltaTime: number} => ({
    channel,
    deltaTime: Math.round(sec * 2 * TICKS_PER_QUARTER),
  });
  const events: MidiEvent[] = [
    {...at(0), type: 'programChange', programNumber: part.program},
    {...at(0), type: 'controller', controllerType: PAN, value: Math.round(64 + 63 * part.pan)},
    {...at(0), type: 'controller', controllerType: REVERB_SEND, value: REVERB[part.role]},
  ];
  for (const {key: noteNumber, velocity, onSec} of notes) {
    events.push({...at(onSec), type: 'noteOn', noteNumber, velocity});
  }
  // Drums ring for as long as they ring.
  for (const {key: noteNumber, offSec} of part.role === 'drums' ? [] : notes) {
    events.push({...at(offSec), type: 'noteOff', noteNumber, velocity: 0});
  }
  events.push({...at(endSec), type: 'endOfTrack'});
  const track = events
    .sort((a, b) => a.deltaTime - b.deltaTime)
    .map((event, i) => ({...event, deltaTime: event.deltaTime - (events[i - 1]?.deltaTime ?? 0)}));
  return Uint8Array.from(
    writeMidi({
      header: {format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_QUARTER},
      tracks: [track],
    }),
  );
}
