import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {passageAt} from '../../loops/chart';
import {selectSong} from '../../slices/selectors';
import {type Chord, chordIn} from '../../theory/chords';
import {useAppSelector, useReadouts} from '../hooks';
import {useIsVisible} from '../useTicker';
import {selectChart} from './selectChart';

export interface ChartPlace {
  chord: Chord;
  next?: Chord;
  bar: number;
  bars: number;
}

export interface ChordRoot {
  /** A pitch class. */
  pitch: number;
  name: string;
}

// Null unless a loop is loaded. They are apart so that a new bar leaves the neck alone.
export const ChartPlaceContext = createContext<ChartPlace | null>(null);
export const ChordRootContext = createContext<ChordRoot | null>(null);

function everyFrame(run: () => void): () => void {
  let frame = requestAnimationFrame(function tick() {
    frame = requestAnimationFrame(tick);
    run();
  });
  return () => cancelAnimationFrame(frame);
}

/**
 * Tells the chord display and the necks inside it what the loop is playing. It looks at the
 * playhead before every frame, and redraws nothing until the chord or the bar changes.
 */
export function ChordFollower({children}: {children: ReactNode}): ReactElement {
  const readouts = useReadouts();
  const chart = useAppSelector(selectChart);
  const playing = useAppSelector(state => state.transport.playing);
  const restingMs = useAppSelector(state => (playing ? null : (selectSong(state)?.lastPosMs ?? 0)));
  const following = useIsVisible() && playing && chart !== null;
  const passage = useSyncExternalStore(
    useCallback(onFrame => (following ? everyFrame(onFrame) : () => {}), [following]),
    () => chart && passageAt(chart.passages, restingMs ?? readouts.positionMs()),
  );
  const place = useMemo(
    () =>
      chart &&
      passage && {
        chord: chordIn(chart.key, passage.chord),
        next: passage.next && chordIn(chart.key, passage.next),
        bar: passage.bar,
        bars: chart.bars,
      },
    [chart, passage],
  );
  const {root: pitch, rootName: name} = place?.chord ?? {};
  const root = useMemo(() => (pitch !== undefined && name ? {pitch, name} : null), [pitch, name]);
  return (
    <ChartPlaceContext value={place}>
      <ChordRootContext value={root}>{children}</ChordRootContext>
    </ChartPlaceContext>
  );
}
