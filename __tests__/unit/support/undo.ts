import {toastDismissed} from '../../../slices/toast';

/** What the toast's Undo button does. */
export function undo({store}) {
  const actions = store.getState().toast?.undo ?? [];
  [toastDismissed(), ...actions].forEach(action => store.dispatch(action));
}
