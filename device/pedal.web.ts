import type {Pedal} from './contract';
import {claimableKeys} from './pedalKeys';

const FIELD = 'textarea, select, input:not([type=range], [type=checkbox], [type=radio])';
const SLIDER = '[role=slider]';

let claimed: string[] = [];
/** This slider has the focus only because it was clicked, so arrows are still the pedal's. */
let clickedSlider: Element | null = null;
/** Kept from the page until released, even if the claim ends first, as it does on learning. */
const held = new Set<string>();

function isForThePage(event: KeyboardEvent): boolean {
  const target = event.target as Element;
  const movesSlider =
    event.code.startsWith('Arrow') && target.matches(SLIDER) && target !== clickedSlider;
  return event.ctrlKey || event.altKey || event.metaKey || target.matches(FIELD) || movesSlider;
}

function consume(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopPropagation();
}

/** A browser does not say when a keyboard goes, so `onDisconnect` is never called. */
export const pedal: Pedal = {
  start(listener) {
    function onKeyDown(event: KeyboardEvent): void {
      const {code, repeat} = event;
      if (code === 'Tab') {
        clickedSlider = null;
      }
      if (claimed.includes(code) && !isForThePage(event)) {
        held.add(code);
        consume(event);
        listener.onKey(code, repeat);
      } else if (repeat && held.has(code)) {
        consume(event);
      } else {
        held.delete(code);
      }
    }
    addEventListener('keydown', onKeyDown, true);
    addEventListener('keyup', event => held.delete(event.code) && consume(event), true);
    addEventListener(
      'pointerdown',
      event => (clickedSlider = (event.target as Element).closest(SLIDER)),
      true,
    );
  },

  claim(keys) {
    claimed = claimableKeys(keys).map(key => key.name);
  },
};
