import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {beatsOf} from '../../../analysis/beats';
import {rhythmOf} from '../../../analysis/rhythm';
import {finish} from '../../../tools/analyze/finish';
import {noise, SAMPLE_RATE, seededRandom, tone} from '../support/signals';
import {
  analysed,
  band,
  beatTimes,
  chords,
  CLICKS,
  clicks,
  joined,
  MINOR_CADENCE,
  mixed,
  plucks,
  syllables,
} from './music';

const rhythm = (samples, sampleRate = SAMPLE_RATE) =>
  finish(rhythmOf({sampleRate, channels: [samples]}));
const tracked = (samples, bpm, rate = SAMPLE_RATE) => finish(beatsOf(rhythm(samples, rate), bpm));

/** One beat for each of `times`, which are in seconds, and no others. */
function assertBeats(beats, times: number[], withinMs = 3) {
  assert.equal(beats?.length, times.length);
  times.forEach((time, n) =>
    assert.ok(
      Math.abs(beats[n] - 1000 * time) <= withinMs,
      `Beat ${n} is at ${beats[n]} ms, for ${1000 * time}`,
    ),
  );
}

describe('the beats lie within 3 ms of the attacks', () => {
  it('of a band that starts 0.7 s in and speeds up by 6 %, at the tempo that is detected', () => {
    [84, 100, 117, 132].forEach((bpm, seed) => {
      const times = beatTimes(bpm, 96, {first: 0.7, speedUp: 0.06});
      const samples = band(times, {seed});
      assertBeats(tracked(samples, analysed([samples]).bpm), times);
    });
  });

  it('of a band that slows down, at any sample rate', () => {
    for (const rate of [8000, 22050, 44100, 96000]) {
      const times = beatTimes(110, 48, {speedUp: -0.06});
      assertBeats(tracked(band(times, {rate}), 107, rate), times);
    }
  });

  it('of a drummer who is up to 5 ms early or late', () => {
    const random = seededRandom(1);
    const times = beatTimes(104, 48, {first: 0.3}).map(time => time + 0.01 * (random() - 0.5));
    assertBeats(tracked(band(times), 104), times);
  });

  it('of any click, from 40 to 240 BPM', () => {
    for (const click of Object.values(CLICKS)) {
      for (const bpm of [40, 67, 151, 240]) {
        const times = beatTimes(bpm, 20, {first: 0.1});
        assertBeats(tracked(clicks(bpm, (20 * 60) / bpm, click), bpm), times);
      }
    }
  });

  it('of plucked notes with no drums', () => {
    const times = beatTimes(92, 40, {first: 1.1, speedUp: 0.03});
    assertBeats(tracked(plucks(times), 92), times);
  });
});

describe('the beats go on', () => {
  const times = beatTimes(112, 96, {first: 0.7});
  const during = (samples, from, to, gainAt) =>
    samples.map((sample, n) => {
      const time = n / SAMPLE_RATE;
      return time > from && time < to ? sample * gainAt((time - from) / (to - from)) : sample;
    });
  const [breakFrom, breakTo] = [times[40] - 0.1, times[56] - 0.1];
  const broken = during(band(times), breakFrom, breakTo, () => 0);

  it('through four silent bars', () => assertBeats(tracked(broken, 112), times));

  it('through four bars of talk', () => {
    const talk = joined(
      new Float32Array(Math.round(breakFrom * SAMPLE_RATE)),
      syllables(breakTo - breakFrom, 1),
      new Float32Array(broken.length),
    );
    assertBeats(tracked(mixed(broken, talk), 112), times, 10);
  });

  it('through a break, when the band has sped up', () => {
    const rushed = beatTimes(112, 96, {first: 0.7, speedUp: 0.06});
    const samples = during(band(rushed), rushed[72] - 0.1, rushed[84] - 0.1, () => 0);
    assertBeats(tracked(samples, 112), rushed, 10);
  });

  it('through a quiet introduction and a fade of 40 dB', () => {
    const quiet = during(band(times), 0, times[16] - 0.1, () => 0.03);
    assertBeats(
      tracked(
        during(quiet, times[64], times[95] + 2, done => 0.01 ** done),
        112,
      ),
      times,
    );
  });

  it('after a pause from which the band comes back out of step', () => {
    const paused = times.map((time, n) => (n < 48 ? time : time + 0.75));
    const beats = tracked(band(paused), 112)!;
    assertBeats([...beats.slice(0, 48), ...beats.slice(-48)], paused);
  });

  it('after more talk than music', () => {
    const late = beatTimes(112, 48, {first: 100});
    const samples = band(late);
    samples.set(syllables(99, 1));
    assertBeats(tracked(samples, 112)?.slice(-48), late);
  });

  it('past broken samples', () => {
    const samples = band(times).map((sample, n) =>
      n % 300000 === 0 ? [NaN, Infinity][(n / 300000) % 2] : sample,
    );
    assertBeats(tracked(samples, 112), times);
  });

  it('but not into the hiss before and after a song', () => {
    const late = beatTimes(112, 32, {first: 20});
    assertBeats(
      tracked(mixed(noise(60, 0.003), joined(band(late), new Float32Array(30 * SAMPLE_RATE))), 112),
      late,
    );
  });
});

describe('a corrected tempo', () => {
  const times = beatTimes(100, 64, {first: 0.7, speedUp: 0.04});
  const heard = rhythm(band(times));
  const at = bpm => finish(beatsOf(heard, bpm));

  it('finds the same beats if it was tapped up to 5 % off', () => {
    [97, 102, 107].forEach(bpm => assertBeats(at(bpm), times));
  });

  it('takes every other beat if it is half', () => {
    const beats = at(51)!;
    const odd = Number(beats[0] > 1000);
    assertBeats(
      beats,
      times.filter((_, n) => n % 2 === odd),
    );
  });

  it('adds a beat between each two if it is double, whether or not one is played', () => {
    const halved = each => each.flatMap((time, n) => (n ? [(each[n - 1] + time) / 2, time] : time));
    assertBeats(at(204), halved(times));
    assertBeats(tracked(clicks(70, 20), 140), halved(beatTimes(70, 24, {first: 0.1})));
  });

  it('finds no beats if the song has none near it', () => {
    assert.deepEqual([60, 86, 118, 170].filter(at), []);
  });
});

describe('there are no beats, at any tempo', () => {
  function assertNone(samples, what) {
    const heard = rhythm(samples);
    for (let bpm = 40; bpm <= 240; bpm *= 1.12) {
      assert.equal(finish(beatsOf(heard, bpm)), null, `${what} at ${bpm} BPM`);
    }
  }
  const seeds = [1, 2, 3, 4, 5];

  it('in silence, an empty file or a few samples', () => {
    assertNone(new Float32Array(10 * SAMPLE_RATE), 'silence');
    [0, 1, 100, 1000, 30000].forEach(frames =>
      assertNone(noise(1).subarray(0, frames), `${frames} frames`),
    );
  });

  it('in noise', () =>
    seeds.forEach(seed => assertNone(noise(seed ** 2, 0.25, seed), `noise ${seed}`)));

  it('in a held note or chord', () => {
    [31, 41.2, 55, 112, 440].forEach(hz => assertNone(tone(hz, 10), `${hz} Hz`));
    assertNone(chords(MINOR_CADENCE, {seconds: 20, chordSec: 20}), 'chord');
  });

  it('in talk', () => seeds.forEach(seed => assertNone(syllables(30, seed), `talk ${seed}`)));

  it('in free time, where each note is up to a quarter longer or shorter', () => {
    for (const seed of seeds) {
      const random = seededRandom(seed);
      let time = 0;
      assertNone(
        plucks(Array.from({length: 100}, () => (time += 0.375 + 0.25 * random()))),
        `rubato ${seed}`,
      );
    }
  });
});

it('both stages report progress from 0 to 1, never backwards', () => {
  const samples = band(beatTimes(120, 40));
  for (const slices of [
    rhythmOf({sampleRate: SAMPLE_RATE, channels: [samples]}),
    beatsOf(rhythm(samples), 120),
  ]) {
    const steps = [...slices];
    assert.ok(steps[0] === 0 && steps.at(-1)! > 0.99 && steps.at(-1)! <= 1);
    steps.slice(1).forEach((step, n) => assert.ok(step > steps[n] - 1e-9));
  }
});
