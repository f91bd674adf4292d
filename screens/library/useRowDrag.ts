import {type RefObject, useEffect, useMemo, useRef, useState} from 'react';
import {Animated, type FlatListProps} from 'react-native';
import type {FlatList} from 'react-native-gesture-handler';

const FRAME_MS = 16;
const LONGEST_STEP_MS = 100;
/** Rows a second, with the held row over the list's edge. */
const TOP_SPEED = 20;
const EDGE_ROWS = 1.5;
const SCREENS_MOUNTED = 5;

export interface Drag {
  from: number;
  to: number;
}

/** What a row tells its list. `dy` is how far the finger has moved since it took hold. */
export interface RowGrip {
  /** How far the held row is from its place. */
  offset: Animated.Value;
  onMeasure(height: number): void;
  onDrag(index: number, dy: number): void;
  /** Returns how many places the row has moved. */
  onDrop(): number;
}

interface RowDrag {
  drag: Drag | null;
  grip: RowGrip;
  /** How far the row at `index` steps aside for the held one. */
  shiftOf(index: number): number;
  list: Pick<
    FlatListProps<string>,
    'onLayout' | 'onScroll' | 'scrollEventThrottle' | 'windowSize'
  > & {
    ref: RefObject<FlatList<string> | null>;
  };
  onHeaderMeasure(height: number): void;
}

/** Reorders a list of equal rows by dragging, and scrolls it while a row is held near an edge. */
export function useRowDrag(count: number): RowDrag {
  const ref = useRef<FlatList<string>>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const {current: size} = useRef({header: 0, row: 1, window: 1, scrolled: 0});
  const held = useRef<(Drag & {dy: number; scrolledAtStart: number}) | null>(null);

  const grip = useMemo((): RowGrip => {
    const offset = new Animated.Value(0);
    return {
      offset,
      onMeasure: height => (size.row = height || size.row),
      onDrag(from, dy) {
        const scrolledAtStart = held.current?.scrolledAtStart ?? size.scrolled;
        const moved = dy + size.scrolled - scrolledAtStart;
        const within = Math.max(-from * size.row, Math.min((count - 1 - from) * size.row, moved));
        const to = from + Math.round(within / size.row);
        offset.setValue(within);
        if (to !== held.current?.to) {
          setDrag({from, to});
        }
        held.current = {from, to, dy, scrolledAtStart};
      },
      onDrop() {
        const {from = 0, to = 0} = held.current ?? {};
        held.current = null;
        offset.setValue(0);
        setDrag(null);
        return to - from;
      },
    };
  }, [count, size]);

  const isDragging = drag !== null;
  useEffect(() => {
    let lastMs = Date.now();
    function scrollAtEdge(): void {
      const elapsedMs = Math.min(LONGEST_STEP_MS, Date.now() - lastMs);
      lastMs = Date.now();
      if (!held.current) {
        return;
      }
      const {from, dy, scrolledAtStart} = held.current;
      const middle = size.header + (from + 0.5) * size.row - scrolledAtStart + dy;
      const fromEdge = dy < 0 ? middle : size.window - middle;
      const depth = Math.min(1, 1 - fromEdge / (EDGE_ROWS * size.row));
      if (depth > 0) {
        const step = (Math.sign(dy) * depth * TOP_SPEED * size.row * elapsedMs) / 1000;
        const end = size.header + count * size.row - size.window;
        const offset = Math.max(0, Math.min(end, size.scrolled + step));
        ref.current?.scrollToOffset({offset, animated: false});
      }
    }
    const timer = isDragging ? setInterval(scrollAtEdge, FRAME_MS) : undefined;
    return () => clearInterval(timer);
  }, [isDragging, count, size]);

  const screensAway = drag ? (Math.abs(drag.to - drag.from) * size.row) / size.window : 0;
  return {
    drag,
    grip,
    shiftOf(index) {
      const {from = 0, to = 0} = drag ?? {};
      return size.row * (Number(index >= to && index < from) - Number(index <= to && index > from));
    },
    list: {
      ref,
      // The held row owns the gesture, so it must stay mounted however far its place scrolls away.
      windowSize: SCREENS_MOUNTED + 2 * Math.ceil(screensAway),
      scrollEventThrottle: FRAME_MS,
      onLayout: ({nativeEvent}) => (size.window = nativeEvent.layout.height || size.window),
      onScroll({nativeEvent}) {
        size.scrolled = nativeEvent.contentOffset.y;
        if (held.current) {
          grip.onDrag(held.current.from, held.current.dy);
        }
      },
    },
    onHeaderMeasure: height => (size.header = height),
  };
}
