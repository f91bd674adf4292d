import {type ReactElement, useMemo} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {delayTimeMs} from '../../audio/effects/sync';
import {levelY, type PictureProps, Plot} from './Plot';

const BEATS = 8;
const NO_TEMPO_BEAT_MS = 500;

/** The dry sound and its echoes, on two bars of beats or, with no tempo, on seconds. */
export function DelayPicture({slot, bpm, width, height}: PictureProps<'delay'>): ReactElement {
  const theme = useTheme();
  const {params} = slot;
  const stepBeats =
    delayTimeMs(params, slot.bpmSync ? bpm : null) /
    (bpm === null ? NO_TEMPO_BEAT_MS : 60_000 / bpm);
  const ticks = useMemo(
    () =>
      Array.from({length: BEATS}, (_, beat) => ({
        at: (beat + 0.5) / BEATS,
        label: bpm === null ? `${(beat * NO_TEMPO_BEAT_MS) / 1000} s` : String((beat % 4) + 1),
      })),
    [bpm],
  );
  const bar = (beat: number, level: number): string =>
    `M${(width * (beat + 0.5)) / BEATS} ${levelY(height, 0)}V${levelY(height, Math.sqrt(level))}`;
  const echoes = Array.from({length: Math.floor((BEATS - 0.6) / stepBeats)}, (_, i) =>
    bar((i + 1) * stepBeats, (params.mixPct / 100) * (params.feedbackPct / 100) ** i),
  );
  const strokeWidth = Math.max(1, Math.min(9, (0.6 * width * stepBeats) / BEATS));
  return (
    <Plot {...{width, height, ticks}}>
      <Path d={bar(0, 1)} stroke={theme.ink} strokeWidth={strokeWidth} />
      <Path d={echoes.join('')} stroke={theme.accent} strokeWidth={strokeWidth} />
    </Plot>
  );
}
