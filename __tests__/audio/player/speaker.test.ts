// The player on a speaker that pulls in bursts, and on one that is heard late.
import {openPhoneRig} from '../../../tools/engine/phone';
import assert from 'node:assert/strict';
import {it, type TestContext} from 'node:test';
import {createDeck} from '../../../audio/createDeck';
import {between, clickTimes, peak} from '../support/measure';
import {SAMPLE_RATE, seededRandom, signal} from '../support/signals';
import {markers, markerTimes} from './markers';
import {wavUrl} from './playDeck';

async function openDeck(test: TestContext, song: Float32Array, pullFrames: number, delaySec = 0) {
  const rig = await openPhoneRig();
  test.after(rig.close);
  rig.setSpeaker({pullFrames, delaySec});
  const ends: number[] = [];
  const deck = createDeck(rig.context, rig.agenda, {
    onEnded: () => ends.push(rig.context.currentTime),
  });
  await deck.load({url: wavUrl('phone', song)});
  await rig.advance(0.1);
  return {rig, deck, ends};
}

const at = (speedPct: number, pitchSemitones = 0) => ({speedPct, pitchSemitones, bassMuted: false});

for (const pullFrames of [1024, 4096]) {
  it(`gives the first note whole though a pull of ${pullFrames} frames overtakes the call`, async test => {
    const pluck = (time: number) =>
      0.25 * Math.exp(-(time % 1) / 0.002) * Math.sin(12000 * (time % 1));
    const song = signal(3, pluck);
    const {rig, deck} = await openDeck(test, song, pullFrames);
    for (const speedPct of [100, 60]) {
      deck.setPlayback(at(speedPct));
      deck.seek(1000);
      const calledSec = rig.context.currentTime;
      await rig.overtake(() => deck.play());
      await rig.advance(0.4);
      deck.pause();
      const heard = between(
        rig.output()[0],
        calledSec,
        calledSec + pullFrames / SAMPLE_RATE + 0.06,
      );
      assert.ok(peak(heard) > 0.9 * peak(song), `${peak(heard)} at ${speedPct} %`);
      await rig.advance(0.2);
    }
  });

  it(`never clicks or doubles with pulls of ${pullFrames} frames`, async test => {
    const song = signal(
      40,
      time => Math.min(1, 20 * time) * 0.25 * Math.sin(2 * Math.PI * 173 * time),
    );
    const {rig, deck} = await openDeck(test, song, pullFrames);
    const random = seededRandom(pullFrames);
    const pick = <Item>(...items: Item[]) => items[Math.floor(random() * items.length)];
    for (let n = 0; n < 120; n++) {
      const aMs = 4000 * random();
      const act = pick(
        () => deck.play(),
        () => deck.play(),
        () => deck.pause(),
        () => deck.seek(aMs),
        () => deck.setRange(pick(null, {aMs, bMs: aMs + 600})),
        () => deck.setPlayback(at(pick(50, 100, 150), pick(-6, 0, 0, 6))),
      );
      await (random() < 0.5 ? rig.overtake(act) : act());
      await rig.advance(pick(0, 0.1, 0.3));
    }
    const [left] = rig.output();
    assert.deepEqual(clickTimes(left), []);
    assert.ok(peak(left) > 0.24 && peak(left) < 0.35, `peak ${peak(left)}`);
  });
}

for (const speedPct of [100, 50]) {
  it(`shows what is heard through headphones that are 200 ms late, at ${speedPct} %`, async test => {
    const {rig, deck, ends} = await openDeck(test, markers(2, 0.5, 1), 128, 0.2);
    deck.setPlayback(at(speedPct));
    deck.play();
    const shown: [number, number][] = [];
    while (ends.length === 0) {
      shown.push([rig.context.currentTime, deck.positionMs()]);
      await rig.advance(0.005);
    }
    const heardSec = markerTimes(rig.output()[0]).map(time => time + 0.2);
    assert.equal(heardSec.length, 2);
    heardSec.forEach((time, n) => {
      const [, ms] = shown.find(([atSec]) => atSec >= time)!;
      assert.ok(Math.abs(ms - 500 - 1000 * n) <= 10, `shows ${ms} ms`);
    });
    assert.ok(2000 - shown.at(-1)![1] <= 10, 'the song ends once its end has been heard');
  });
}

it('starts the next pass from A when B is set at what late headphones are playing', async test => {
  const {rig, deck} = await openDeck(test, markers(3, 0.55, 9), 128, 0.2);
  deck.play();
  await rig.advance(1.6);
  deck.setRange({aMs: 500, bMs: deck.positionMs() + 1});
  await rig.advance(0.4);
  assert.equal(markerTimes(rig.output()[0]).length, 2);
});
