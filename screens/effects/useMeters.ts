import {useEffect, useState} from 'react';
import type {Meters} from '../../audio/contract';
import {useAppSelector, useReadouts} from '../hooks';
import {useIsVisible, useTicker} from '../useTicker';

const METER_MS = 66;

/** Open, and redrawing the caller, only while there is music to show and someone to see it. */
export function useMeters(): Meters | null {
  const readouts = useReadouts();
  const playing = useAppSelector(state => state.transport.playing);
  const live = useIsVisible() && playing;
  const [meters, setMeters] = useState<Meters | null>(null);
  useEffect(() => {
    const opened = live ? readouts.openMeters() : null;
    setMeters(opened);
    return () => opened?.close();
  }, [live, readouts]);
  useTicker(live, METER_MS);
  return live ? meters : null;
}
