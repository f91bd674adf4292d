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
