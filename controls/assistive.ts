// Screen readers' ways to work what is otherwise dragged or tapped through a gesture.
import type {ViewProps} from 'react-native';
import type {Adjustment} from './adjustment';

export function adjustable({label, text, onStep}: Adjustment): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: {text},
    accessibilityActions: [{name: 'increment'}, {name: 'decrement'}],
    onAccessibilityAction: ({nativeEvent}) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

export function activatable(onActivate: () => void): ViewProps {
  return {
    role: 'button',
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}

export function toggleState(on: boolean | undefined): ViewProps {
  return {'aria-selected': on};
}
