import type {ReactNode} from 'react';

export interface Adjustment {
  label: string;
  /** The value in words. */
  text: string;
  /** Where the value is in its range, 0 to 1. */
  fraction: number;
  onStep(direction: 1 | -1): void;
}

export interface SliderBarProps extends Adjustment {
  /** How many steps the range has. */
  steps: number;
  /** The finger is moving. */
  onDrag(fraction: number): void;
  onRelease(fraction: number): void;
}

export interface Place {
  x: number;
  y: number;
}

export interface GripProps {
  /** Where its middle is while nobody holds it. */
  at: Place;
  onGrab(): void;
  /** The finger is this far from where it began. Returns where the grip goes. */
  onDrag(by: Place): Place;
  onRelease(by: Place): Place;
  children: ReactNode;
}
