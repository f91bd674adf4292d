import {closeChromium} from '../../../tools/engine/scene';
import {after, describe} from 'node:test';
import type {Engine} from '../../../tools/engine/rig';

export {fileUrl, playScene} from '../../../tools/engine/scene';

const ENGINES: Engine[] = ['phone', 'chromium'];

after(closeChromium);

/** One suite per engine. ENGINE=phone or ENGINE=chromium runs only that one. */
export function describeOnEngines(title: string, suite: (engine: Engine) => void) {
  const chosen = ENGINES.find(each => each === process.env.ENGINE);
  for (const engine of chosen ? [chosen] : ENGINES) {
    describe(`${title} (${engine})`, () => suite(engine));
  }
}
