import type {Deck, Track} from '../../../audio/contract';
import {createDeck} from '../../../audio/createDeck';
import type {Rig} from '../../../tools/engine/rig';

type Call = {[Name in keyof Deck]: [Name, ...Parameters<Deck[Name]>]}[keyof Deck];
/** Seconds to render, a call on the deck, or calls made without waiting for each other. */
export type Step = number | Call | {together: Call[]};

export interface Log {
  loads: unknown[];
  positions: {atSec: number; ms: number}[];
  /** The length and the sum of each channel, at each call of `samples`. */
  samples: ({frames: number; sum: number}[] | null)[];
  endedAtSec: number[];
}

export async function playSteps(rig: Rig, steps: Step[]) {
  const log: Log = {loads: [], positions: [], samples: [], endedAtSec: []};
  const deck = rig.keep(
    createDeck(rig.context, rig.agenda, {
      onEnded: () => log.endedAtSec.push(rig.context.currentTime),
    }),
  );

  let turn = 0;

  async function call([name, ...args]: Call) {
    if (name === 'positionMs') {
      log.positions.push({atSec: rig.context.currentTime, ms: deck.positionMs()});
    } else if (name === 'samples') {
      const summaries = deck.samples()?.channels.map(channel => ({
        frames: channel.length,
        sum: channel.reduce((sum, sample) => sum + sample, 0),
      }));
      log.samples.push(summaries ?? null);
    } else if (name === 'measure' && rig.engine === 'chromium') {
      // As the app hands over an import. The scene server's streams hide a file's length.
      return deck.measure(URL.createObjectURL(await (await fetch(args[0] as string)).blob()));
    } else if (name === 'load') {
      // As in the app, the latest load or unload wins.
      const mine = ++turn;
      return deck.load(args[0] as Track, () => mine === turn);
    } else {
      turn += name === 'unload' ? 1 : 0;
      return (deck[name] as (...all: unknown[]) => unknown)(...args);
    }
  }

  for (const step of steps) {
    if (typeof step === 'number') {
      await rig.advance(step);
    } else {
      const results = await Promise.all(('together' in step ? step.together : [step]).map(call));
      log.loads.push(...results.filter(Boolean));
    }
  }
  return log;
}
