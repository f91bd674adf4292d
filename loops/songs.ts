import {type Song, UNPLAYED_SONG} from '../records/song';
import {LOOPS} from './catalogue';
import {cutOf, type Loop, stemFile} from './loop';

export function findLoop(id: string): Loop | undefined {
  return LOOPS.find(loop => loop.id === id);
}

/** The catalogue says what a loop is; `stored` adds only what the user has done with it. */
function songOfLoop(loop: Loop, stored?: Song): Song {
  return {
    ...UNPLAYED_SONG,
    addedAt: new Date(0).toISOString(),
    ...stored,
    id: loop.id,
    source: 'loop',
    title: loop.title,
    style: loop.style,
    difficulty: loop.difficulty,
    availability: 'available',
    durationMs: Math.round(cutOf(loop).lengthSec * 1000),
    assetPath: stemFile(loop, 'band'),
    bassStemPath: stemFile(loop, 'bass'),
    bpm: loop.bpm,
  };
}

/** `songs` with every loop of the catalogue, first and in its order. */
export function withLoops(songs: Record<string, Song>): Record<string, Song> {
  const loops = Object.fromEntries(LOOPS.map(loop => [loop.id, songOfLoop(loop, songs[loop.id])]));
  return {...loops, ...songs, ...loops};
}
