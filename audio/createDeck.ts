import type {AudioContext} from 'react-native-audio-api';
import type {Agenda} from './Agenda';
import type {Deck, DeckListener} from './contract';
import {Output} from './player/Output';
import {Player} from './player/Player';

/** A deck on a context that the caller keeps running, with an agenda that the caller drives. */
export function createDeck(context: AudioContext, agenda: Agenda, listener: DeckListener): Deck {
  const output = new Output(context, agenda, () => {});
  return new Player({context, agenda, output, isLive: false}, listener);
}
