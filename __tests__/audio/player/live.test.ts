// The app's own deck on the phone's engine. Nothing here drives its agenda but the engine's events.
import {openPhoneRig} from '../../../tools/engine/phone';
import assert from 'node:assert/strict';
import {it, type TestContext} from 'node:test';
import {AudioContext, AudioManager} from 'react-native-audio-api';
import {decoder} from '../../../audio/decoding/decoder';
import {openLiveDeck} from '../../../audio/liveDeck';
import {bufferSec, outputDelaySec} from '../../../audio/player/speaker';
import {DEFAULT_EFFECTS} from '../../../records/effectSlot';
import {settleEngine} from '../../../tools/engine/phoneLibrary';
import {between, peak} from '../support/measure';
import {SAMPLE_RATE, tone} from '../support/signals';
import {wavUrl} from './playDeck';

async function openDeck(test: TestContext, songSec: number) {
  test.mock.timers.enable({apis: ['setTimeout']});
  const context = new AudioContext({sampleRate: SAMPLE_RATE});
  const [onEnded, onSilenced] = [test.mock.fn(), test.mock.fn()];
  const deck = openLiveDeck({onEnded, onSilenced}, context);
  const rig = await openPhoneRig(context);
  test.after(rig.close);
  await deck.load({url: wavUrl('phone', tone(110, songSec))});
  return {context, deck, rig, onEnded, onSilenced};
}

const allOn = (enabled: boolean) => DEFAULT_EFFECTS.map(slot => ({...slot, enabled}));

it('takes the speaker only to play, finds the end without timers, and lets go again', async test => {
  const {context, deck, rig, onEnded} = await openDeck(test, 1);
  deck.setEffects(allOn(true));
  await rig.advance(0.1);
  assert.equal(context.state, 'suspended');
  deck.setEffects(allOn(false));

  for (const round of [1, 2]) {
    deck.play();
    await rig.advance(1.2);
    assert.equal(onEnded.mock.callCount(), round);
    assert.ok(peak(rig.output()[0].subarray(-SAMPLE_RATE)) > 0.24);
    await rig.advance(25);
    assert.equal(context.state, 'running', "a playlist's next song may be on its way");
    await rig.advance(8);
    assert.equal(context.state, 'suspended');
  }
});

it('stays awake while a song loads, and sleeps soon after a pause', async test => {
  const {context, deck, rig} = await openDeck(test, 2);
  deck.play();
  await rig.advance(0.2);
  deck.pause();
  let finishReading = () => {};
  const reading = new Promise<void>(resolve => (finishReading = resolve));
  const {open} = decoder;
  test.mock.method(decoder, 'open', (...args: Parameters<typeof open>) =>
    reading.then(() => open(...args)),
  );
  const loaded = deck.load({url: wavUrl('phone', tone(110, 1))});
  await rig.advance(5);
  assert.equal(context.state, 'running');
  finishReading();
  assert.equal((await loaded).ok, true);
  await rig.advance(2.5);
  assert.equal(context.state, 'suspended');
});

it('stays awake for a long song and for its echoes', async test => {
  const {deck, rig} = await openDeck(test, 4);
  deck.setEffects([
    {kind: 'delay', enabled: true, bpmSync: false, params: {timeMs: 1000, feedbackPct: 60}},
  ]);
  deck.play();
  await rig.advance(6);
  assert.ok(peak(between(rig.output()[0], 5)) > 0.005);
});

it('holds any number of changes made while it sleeps until the next play', async test => {
  const {deck, rig} = await openDeck(test, 2);
  deck.play();
  await rig.advance(0.2);
  deck.pause();
  await rig.advance(2.5);
  for (let n = 0; n < 500; n++) {
    deck.setEffects(allOn(n % 2 === 0));
    deck.seek(n);
  }
  const params = {timeMs: 1000, mixPct: 100, lowCutHz: 20};
  deck.setEffects([{kind: 'delay', enabled: true, bpmSync: false, params}]);
  deck.play();
  await rig.advance(2.3);
  assert.ok(peak(rig.output()[0].subarray(-9600)) > 0.2, 'the echo follows the song');
});

it('frees the nodes of every seek and change, even if nothing was heard of them', async test => {
  const {deck, rig} = await openDeck(test, 10);
  deck.play();
  await rig.advance(0.2);
  const before = await rig.countNodes();
  for (let n = 0; n < 50; n++) {
    deck.setPlayback({speedPct: 50 + 50 * (n % 3), pitchSemitones: 0, bassMuted: false});
    deck.seek(n * 20);
    await rig.advance((n % 4) * 0.03);
  }
  await rig.advance(1);
  assert.equal(await rig.countNodes(), before);
});

it('pauses and says so when the speaker will not start, and plays once it will', async test => {
  const {deck, rig, onSilenced} = await openDeck(test, 10);
  // A context that has never run starts by another route than one that has slept.
  for (const round of [1, 2]) {
    rig.setSpeaker({isBroken: true});
    deck.seek(1000);
    deck.play();
    await rig.advance(0.1);
    assert.equal(onSilenced.mock.callCount(), round);
    assert.equal(deck.positionMs(), 1000);

    rig.setSpeaker({});
    deck.play();
    await rig.advance(0.5);
    assert.ok(Math.abs(peak(rig.output()[0].subarray(-4800)) - 0.25) < 0.01);
    deck.pause();
    await rig.advance(2.5);
  }
});

it('pauses and says so when the speaker stops pulling, and never while it pulls', async test => {
  const {context, deck, rig, onSilenced} = await openDeck(test, 10);
  deck.play();
  for (let n = 0; n < 5; n++) {
    await rig.advance(0.1);
    test.mock.timers.tick(4000);
  }
  assert.equal(onSilenced.mock.callCount(), 0);
  test.mock.timers.tick(4000);
  await new Promise(setImmediate).then(settleEngine);
  assert.equal(onSilenced.mock.callCount(), 1);
  assert.equal(context.state, 'suspended');
  assert.ok(Math.abs(deck.positionMs() - 500) < 60);

  deck.play();
  await rig.advance(0.5);
  assert.ok(Math.abs(peak(rig.output()[0].subarray(-4800)) - 0.25) < 0.01);
  deck.pause();
  await rig.advance(2.5);
  test.mock.timers.tick(4000);
  test.mock.timers.tick(4000);
  assert.equal(onSilenced.mock.callCount(), 1, 'a sleeping context is not a stalled one');
});

it('takes any number of calls while nothing pulls, and loses none of them', async test => {
  const {deck, rig} = await openDeck(test, 10);
  deck.play();
  await rig.advance(0.2);
  const before = await rig.countNodes();
  for (let n = 0; n < 600; n++) {
    deck.pause();
    deck.seek(n);
    deck.play();
  }
  await rig.advance(0.5);
  assert.ok(Math.abs(peak(rig.output()[0].subarray(-4800)) - 0.25) < 0.01, 'one voice is heard');
  assert.equal(await rig.countNodes(), before);
});

it("reads the driver's buffer and delay as they change", async test => {
  const {context, deck, rig} = await openDeck(test, 1);
  rig.setSpeaker({pullFrames: 4096, delaySec: 0.2});
  deck.play();
  await rig.advance(0.001);
  assert.equal(context.currentTime, 4096 / SAMPLE_RATE);
  assert.deepEqual([bufferSec(context), outputDelaySec(context)], [4096 / SAMPLE_RATE, 0.2]);
});

it('opens at 48 kHz though a headset in call mode is attached', async test => {
  test.mock.method(AudioManager, 'getDevicePreferredSampleRate', () => 16000);
  assert.equal(new AudioContext().sampleRate, 16000);
  const deck = openLiveDeck({onEnded() {}});
  await deck.load({url: wavUrl('phone', tone(110, 1))});
  assert.equal(deck.samples().sampleRate, 48000);
});
