import type {ReactElement} from 'react';
import {useTheme} from 'styled-components/native';
import {Line, type PictureProps, Plot, trace} from './Plot';

const SHOWN_SEC = 4;
const SHOWN_MS = 38;
const TICKS = [1, 2, 3].map(sec => ({at: sec / SHOWN_SEC, label: `${sec} s`}));

/** The left and right voices' delays over time. */
export function ChorusPicture({slot, width, height}: PictureProps<'chorus'>): ReactElement {
  const theme = useTheme();
  const {rateHz, delayMs, depthMs} = slot.params;
  const voice = (side: 1 | -1): string =>
    trace({width, height}, 200, at => {
      const swingMs = (side * depthMs * Math.cos(2 * Math.PI * rateHz * at * SHOWN_SEC)) / 2;
      // The swing is drawn at three times its size, or it would be a few pixels.
      return (delayMs + 3 * swingMs + 2) / (SHOWN_MS + 3);
    });
  return (
    <Plot {...{width, height}} ticks={TICKS}>
      <Line d={voice(-1)} />
      <Line d={voice(1)} color={theme.attention} />
    </Plot>
  );
}
