import type {Swing} from './grid';
import type {BassSound, Drum, Kit, Sound} from './sounds';
import type {VoicingKind} from './voicing';

// The notation in these strings is described in docs/loops.md.

interface Placed {
  sound: Sound;
  /** Loudness against the drums, in LU. */
  level: number;
  /** From -1, left, to 1, right. */
  pan?: number;
}

/** An instrument that plays the score's chords in a rhythm. */
export interface Comping extends Placed {
  rhythm: string;
  voicing: VoicingKind;
  /** The pitch that the voicings centre on, such as "E4". */
  around: string;
  /** The time between the strings of a strum. */
  strumMs?: number;
}

/** An instrument that plays written notes: a riff or a horn line. */
export interface Line extends Placed {
  notes: string;
}

export interface Drums {
  kit: Kit;
  /** One bar each. */
  patterns: Record<string, Partial<Record<Drum, string>>>;
  /** A pattern's name for each bar; `groove+crash` plays both. */
  form: string;
}

export interface Score {
  chords: string;
  swing?: Swing;
  drums: Drums;
  band: (Comping | Line)[];
  bass: {sound: BassSound; notes: string};
}

/** The score of a loop is the file in scores/ that is named after its slug. */
export function scoreOf(slug: string): Score {
  return require(`./scores/${slug}`).score;
}
