// Keyboards' and screen readers' ways to work what is otherwise dragged or tapped through a gesture.
import type {KeyboardEvent, MouseEvent} from 'react';
import type {Adjustment} from './adjustment';

const STEPS: Record<string, 1 | -1 | undefined> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

export function adjustable({label, text, fraction, onStep}: Adjustment): object {
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuenow': Math.round(fraction * 100),
    'aria-valuetext': text,
    onKeyDown(event: KeyboardEvent): void {
      const step = STEPS[event.key];
      if (step) {
        event.preventDefault();
        onStep(step);
      }
    },
  };
}

export function activatable(onActivate: () => void): object {
  // A click that no pointer made; the gesture has the others.
  return {role: 'button', onClick: (event: MouseEvent) => event.detail === 0 && onActivate()};
}

export function toggleState(on: boolean | undefined): object {
  return {'aria-pressed': on};
}
