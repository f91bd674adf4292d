import {type CSSProperties, type ReactElement, useState} from 'react';
import {useTheme} from 'styled-components/native';
import type {TrackProps} from './adjustment';
import {adjustable} from './assistive';

/**
 * The browser's own slider, as a phone has its own. The community slider's browser half redraws
 * through React on every move and has no keyboard focus. Styled in web/page.css.
 */
export function Track({steps, onDrag, onRelease, ...adjustment}: TrackProps): ReactElement {
  const theme = useTheme();
  const [held, setHeld] = useState<number | null>(null);
  const step = held ?? Math.round(adjustment.fraction * steps);
  const style = {
    color: theme.ink,
    backgroundImage: `linear-gradient(90deg, ${theme.accent} ${(100 * step) / steps}%, ${theme.track} 0)`,
  } satisfies CSSProperties;
  return (
    <input
      type="range"
      {...(adjustable(adjustment) as object)}
      aria-valuenow={step}
      max={steps}
      value={step}
      style={style}
      onPointerDown={() => setHeld(step)}
      onChange={({target: {valueAsNumber}}) => {
        if (held === null) {
          onRelease(valueAsNumber / steps);
        } else {
          setHeld(valueAsNumber);
          onDrag(valueAsNumber / steps);
        }
      }}
      onPointerUp={release}
      onPointerCancel={release}
    />
  );

  function release(): void {
    if (held !== null) {
      setHeld(null);
      onRelease(held / steps);
    }
  }
}
