import {selectSong} from '../../slices/selectors';
import {useAppSelector, useReadouts} from '../hooks';
import {useIsVisible, useTicker} from '../useTicker';

/** The position in ms, read from the deck while it plays. Only the calling component redraws. */
export function usePlayhead(everyMs: number): number {
  const readouts = useReadouts();
  const playing = useAppSelector(state => state.transport.playing);
  const restingMs = useAppSelector(state => selectSong(state)?.lastPosMs ?? 0);
  useTicker(useIsVisible() && playing, everyMs);
  return playing ? Math.max(0, readouts.positionMs()) : restingMs;
}
