import type {UnknownAction} from '@reduxjs/toolkit';
import {defaultSlot, type EffectSlot, valuesOf} from '../records/effectSlot';
import {EFFECT_NAMES, type EffectKind, paramsOf} from '../records/effectTable';
import {slotsReplaced} from '../slices/effects';
import {preferencesChanged} from '../slices/preferences';
import {toastShown} from '../slices/toast';
import type {Flow} from './flow';

function isAtDefaults(slot: EffectSlot): boolean {
  return (
    !slot.enabled &&
    !slot.bpmSync &&
    paramsOf(slot.kind).every(([name, {initial}]) => valuesOf(slot)[name] === initial)
  );
}

/** Tails are cut too, so that what is compared is dry at once. */
export const bypassEffects =
  (on: boolean): Flow =>
  (dispatch, _, {deck}) => {
    dispatch(preferencesChanged({bypassEffects: on}));
    if (on) {
      deck.clearTails();
    }
  };

/** Gives one effect, or all, its defaults, which switch it off, and cuts its tail. */
export const resetEffects =
  (kind?: EffectKind): Flow =>
  (dispatch, getState, {deck}) => {
    const {effects, preferences} = getState();
    const changed = effects.filter(slot => (!kind || slot.kind === kind) && !isAtDefaults(slot));
    const undo: UnknownAction[] = [slotsReplaced(changed)];
    dispatch(slotsReplaced(changed.map(slot => defaultSlot(slot.kind))));
    if (!kind && preferences.bypassEffects) {
      dispatch(bypassEffects(false));
      undo.push(preferencesChanged({bypassEffects: true}));
    }
    deck.clearTails(kind);
    // A second tap finds nothing to reset, and must leave the first one's Undo.
    if (changed.length > 0) {
      dispatch(toastShown({text: `${kind ? EFFECT_NAMES[kind] : 'All effects'} reset`, undo}));
    }
  };
