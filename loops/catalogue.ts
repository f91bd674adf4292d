import type {Loop} from './loop';

export const LOOPS: readonly Loop[] = [
  {
    id: '7ac999aa-3749-4117-8907-5e4eba5f2686',
    slug: 'night-shift-funk',
    title: 'Night Shift Funk',
    style: 'Funk',
    difficulty: 'medium',
    keyRoot: 9,
    mode: 'minor',
    bpm: 120,
    bars: 16,
  },
  {
    id: 'aaa04763-ff1e-4113-8698-6bcefebaa36c',
    slug: 'sunday-porch',
    title: 'Sunday Porch',
    style: 'Soul',
    difficulty: 'easy',
    keyRoot: 7,
    mode: 'major',
    bpm: 80,
    bars: 8,
  },
  {
    id: 'b1d7c5f2-1547-4174-b2a9-770f29e8fa7d',
    slug: 'harbour-samba',
    title: 'Harbour Samba',
    style: 'Latin',
    difficulty: 'hard',
    keyRoot: 2,
    mode: 'minor',
    bpm: 100,
    bars: 16,
  },
];
