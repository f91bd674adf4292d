import {type CSSProperties, type ReactElement, useLayoutEffect, useRef} from 'react';
import {useTheme} from 'styled-components/native';
import type {SliderBarProps} from './adjustment';
import {adjustable} from './assistive';

/**
 * The browser's own slider, as a phone has its own. The community slider's browser half redraws
 * through React on every move and has no keyboard focus. Styled in web/page.css.
 */
export function SliderBar({steps, onDrag, onRelease, ...adjustment}: SliderBarProps): ReactElement {
  const theme = useTheme();
  const input = useRef<HTMLInputElement>(null);
  const held = useRef(false);
  const step = Math.round(adjustment.fraction * steps);
  useLayoutEffect(() => {
    if (input.current && !held.current) {
      input.current.valueAsNumber = step;
    }
  });

  useLayoutEffect(() => {
    // Every move would otherwise go through the page's responder system, for nothing.
    input.current?.addEventListener('mousemove', event => event.stopPropagation());
  }, []);

  const fraction = (): number => (input.current?.valueAsNumber ?? step) / steps;
  function release(): void {
    if (held.current) {
      held.current = false;
      onRelease(fraction());
    }
  }

  return (
    <div className="track">
      <div>
        <input
          ref={input}
          type="range"
          {...(adjustable(adjustment) as object)}
          aria-valuenow={step}
          max={steps}
          style={
            {color: theme.ink, '--before': theme.accent, '--after': theme.track} as CSSProperties
          }
          onPointerDown={() => (held.current = true)}
          onInput={() => (held.current ? onDrag : onRelease)(fraction())}
          onPointerUp={release}
          onPointerCancel={release}
        />
      </div>
    </div>
  );
}
