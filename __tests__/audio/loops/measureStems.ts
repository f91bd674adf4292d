import {cutOf, type Loop} from '../../../loops/loop';
import {SAMPLE_RATE, samplesOf} from '../../../tools/loops/cycle';
import {runFfmpeg, SPEAKER} from '../../../tools/loops/ffmpeg';
import {stemPath} from '../../../tools/loops/stemPath';
import {toneLevelDb} from '../support/measure';

/** Pitches are measured below 1 kHz, so one frame in this many is enough. */
const THINNING = 16;
const THIN_RATE = SAMPLE_RATE / THINNING;

const stats = (name: string, measure: string) =>
  `astats@${name}=measure_perchannel=none:measure_overall=${measure}`;
const meter = (name: string) => `ebur128@${name}=framelog=verbose`;

/** Everything is measured in one run of ffmpeg, since starting and feeding it is the main cost. */
function graphOf(loop: Loop) {
  const {startSec, lengthSec} = cutOf(loop);
  const [start, end] = [startSec, startSec + lengthSec].map(sec => Math.round(sec * SAMPLE_RATE));
  const stem = (name: string, input: number) => [
    `[${input}]asetnsamples=${SAMPLE_RATE / 2}:p=0,${stats(`${name}File`, 'Number_of_samples')},` +
      `atrim=start_sample=${start}:end_sample=${end},asplit=4[${name}][${name}1][${name}2][${name}3]`,
    `[${name}1]${SPEAKER},${stats(`${name}Speaker`, 'RMS_level')},anullsink`,
    `[${name}2]pan=mono|c0=c0+c1,aresample=${THIN_RATE}[${name}Thin]`,
  ];
  return [
    ...stem('band', 0),
    ...stem('bass', 1),
    `[band3]${meter('band')},anullsink`,
    `[bass3]${stats('bass', 'RMS_level')},anullsink`,
    `[band][bass]amix=normalize=0,${stats('both', 'Peak_level')},${meter('both')},anullsink`,
    '[bandThin][bassThin]join=map=0.0-FL|1.0-FR',
  ].join(';');
}

export function measureStems(loop: Loop) {
  const {stdout, log} = runFfmpeg([
    ...['-i', stemPath(loop, 'band'), '-i', stemPath(loop, 'bass')],
    ...['-filter_complex_threads', '1', '-filter_complex', graphOf(loop), '-f', 'f32le', '-'],
  ]);
  const thin = samplesOf(stdout);
  const figure = (filter: string, label: string) =>
    Number([...log.matchAll(new RegExp(`@${filter} @[^[]*?${label}: +(\\S+)`, 'g'))].at(-1)?.[1]);
  const frameOf = (beats: number) => Math.floor((beats * 60 * THIN_RATE) / loop.bpm);

  const stem = (name: string, channel: number) => ({
    seconds: figure(`${name}File`, 'Number of samples') / SAMPLE_RATE,
    speakerDb: figure(`${name}Speaker`, 'RMS level dB'),
    /** The power at any frequency during some beats. */
    spectrum(fromBeat: number, beats: number) {
      const from = frameOf(fromBeat);
      const sound = new Float32Array(frameOf(beats)).map((_, i) => thin[2 * (from + i) + channel]);
      return (hz: number) => 10 ** (toneLevelDb(sound, hz * THINNING) / 10);
    },
  });
  return {
    band: {...stem('band', 0), lufs: figure('band', ' I')},
    bass: {...stem('bass', 1), powerDb: figure('bass', 'RMS level dB')},
    both: {lufs: figure('both', ' I'), peakDb: figure('both', 'Peak level dB')},
  };
}
