// The second half of a double tap must not land on whatever the first half put under the finger.
// Only that spot is covered, and only when something has moved, so quick repeats always get through.
import {type ReactElement, type ReactNode, useEffect, useRef, useSyncExternalStore} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

/** The systems count two taps as a double one up to about 300 ms apart. */
const COVER_MS = 350;
/** What moves later than this after a touch is no longer racing a second tap. */
const RECENT_MS = 700;
const REACH = 32;

interface Touch {
  x: number;
  y: number;
  atMs: number;
}

let lastTouch: Touch | null = null;
let covered: Touch | null = null;
const guards = new Set<() => void>();

function cover(touch: Touch | null): void {
  covered = touch;
  guards.forEach(redraw => redraw());
}

function subscribe(redraw: () => void): () => void {
  guards.add(redraw);
  return () => guards.delete(redraw);
}

function noteTouch({nativeEvent: {pageX, pageY}}: GestureResponderEvent): boolean {
  lastTouch = {x: pageX, y: pageY, atMs: Date.now()};
  return false;
}

/** Call when a tap has moved or removed what was tapped. Navigation and `Button` do so themselves. */
export function ignoreSecondTap(): void {
  if (lastTouch && Date.now() - lastTouch.atMs < RECENT_MS) {
    cover(lastTouch);
  }
}

/** For a control that its own press may remove. Returns the function to call on a press. */
export function useVanishingGuard(): () => void {
  const pressedBy = useRef<Touch | null>(null);
  useEffect(() => () => void (pressedBy.current === lastTouch && ignoreSecondTap()), []);
  return () => (pressedBy.current = lastTouch);
}

/** Goes round the whole of a window: the app's, or a dialog's. */
export function TapGuard({children}: {children: ReactNode}): ReactElement {
  const spot = useSyncExternalStore(subscribe, () => covered);
  useEffect(() => {
    const timer = spot && setTimeout(() => cover(null), COVER_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [spot]);
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      {spot && <View style={[styles.cover, {left: spot.x - REACH, top: spot.y - REACH}]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1, overflow: 'hidden'},
  // On Android, gestures pass through a view that has no background.
  cover: {backgroundColor: '#00000001', height: 2 * REACH, position: 'absolute', width: 2 * REACH},
});
