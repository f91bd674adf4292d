import {
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from 'react';
import {TARGET} from '../Primitives';
import type {GripProps, Place} from './adjustment';

const STYLE: CSSProperties = {
  cursor: 'grab',
  display: 'flex',
  height: TARGET,
  left: -TARGET / 2,
  position: 'absolute',
  top: -TARGET / 2,
  touchAction: 'none',
  width: TARGET,
  willChange: 'transform',
};

/** In a browser, the gesture library measures the page and Animated redraws, both on every move. */
export function Grip({at, onGrab, onDrag, onRelease, children}: GripProps): ReactElement {
  const target = useRef<HTMLDivElement>(null);
  const held = useRef<{pointerId: number; from: Place; by: Place} | null>(null);
  function show({x, y}: Place): void {
    target.current?.style.setProperty('transform', `translate(${x}px, ${y}px)`);
  }
  useLayoutEffect(() => {
    if (!held.current) {
      show(at);
    }
  });

  function grab(event: PointerEvent): void {
    if (!held.current && event.button === 0) {
      const {pointerId, clientX: x, clientY: y} = event;
      held.current = {pointerId, from: {x, y}, by: {x: 0, y: 0}};
      // No mouse events follow then, which the page's responder system would take up at every move.
      event.preventDefault();
      event.currentTarget.setPointerCapture(pointerId);
      onGrab();
    }
  }
  function move({pointerId, clientX, clientY}: PointerEvent): void {
    const hold = held.current;
    if (hold?.pointerId === pointerId) {
      hold.by = {x: clientX - hold.from.x, y: clientY - hold.from.y};
      show(onDrag(hold.by));
    }
  }
  function release({pointerId}: PointerEvent): void {
    const hold = held.current;
    if (hold?.pointerId === pointerId) {
      held.current = null;
      show(onRelease(hold.by));
    }
  }

  return (
    <div
      ref={target}
      style={STYLE}
      onPointerDown={grab}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={release}
    >
      {children}
    </div>
  );
}
