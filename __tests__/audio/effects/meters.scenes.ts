import {EffectChain} from '../../../audio/effects/EffectChain';
import {startSound} from './inserts.scenes';

/** Each step sets slots or opens or closes a named meter, waits, and reads every open meter. */
export async function readsMeters(rig, {sound, steps, stepSec}) {
  const chain = rig.keep(new EffectChain(rig.context, rig.agenda, rig.context.destination));
  startSound(rig, sound, steps.length * stepSec, chain.input);
  const meters = new Map();
  const readings = [];
  const read = meter => {
    const {binsDb, topHz} = meter.spectrum();
    // JSON has no -Infinity.
    const finiteDb = Array.from(binsDb, (db: number) => Math.max(db, -200));
    return {binsDb: finiteDb, binHz: topHz / binsDb.length, reductionDb: meter.gainReductionDb()};
  };
  for (const {slots, open, close} of steps) {
    slots && chain.setSlots(slots);
    open && meters.set(open, chain.openMeters());
    meters.get(close)?.close();
    meters.delete(close);
    // As a screen does, frame after frame.
    for (let frame = 0; frame < 10; frame++) {
      await rig.advance(stepSec / 10);
      meters.forEach(meter => [meter.spectrum(), meter.gainReductionDb()]);
    }
    readings.push([...meters.values()].map(read));
  }
  return readings;
}

/** An analyser that is still being rendered would notice that the tone stops. */
export async function readsClosed(rig) {
  const chain = rig.keep(new EffectChain(rig.context, rig.agenda, rig.context.destination));
  startSound(rig, {wave: 1000, db: -6, steps: [[0.5, -90]]}, 1, chain.input);
  const meters = chain.openMeters();
  const loudestDbAfter = async (seconds: number) => {
    for (let frame = 0; frame < 10; frame++) {
      await rig.advance(seconds / 10);
      meters.spectrum();
    }
    return Math.max(...meters.spectrum().binsDb);
  };
  const whenClosedDb = await loudestDbAfter(0.4);
  meters.close();
  return {whenClosedDb, laterDb: await loudestDbAfter(0.6)};
}
