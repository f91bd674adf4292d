import {createContext, type ReactElement, type ReactNode, useContext, useState} from 'react';
import {selectRuler} from '../../flows/markers';
import {type ABLoop, type Marker, withMoved} from '../../records/abLoop';
import {selectAbLoop} from '../../slices/selectors';
import {useAppSelector} from '../hooks';

type Drag = {marker: Marker; ms: number} | null;

const DragContext = createContext<[Drag, (drag: Drag) => void]>([null, () => {}]);

/** Holds a marker's drag. The store hears of it on release, since each new range cues the song afresh. */
export function MarkerDrag({children}: {children: ReactNode}): ReactElement {
  return <DragContext value={useState<Drag>(null)}>{children}</DragContext>;
}

export const useMarkerDrag = (): [Drag, (drag: Drag) => void] => useContext(DragContext);

/** The loaded song's markers, with one that is being dragged where it would land. */
export function useShownMarkers(): ABLoop | null {
  const [drag] = useMarkerDrag();
  const loop = useAppSelector(selectAbLoop);
  const ruler = useAppSelector(selectRuler);
  return loop && drag ? withMoved(loop, drag.marker, drag.ms, ruler) : loop;
}
