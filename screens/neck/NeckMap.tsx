import type {ReactElement} from 'react';
import {useTheme} from 'styled-components/native';
import {LAST_FRET} from '../../theory/neck';
import {roleOf} from '../../theory/scales';
import {Board} from './Board';
import {Dots} from './Dots';
import {useGeometry} from './useGeometry';
import type {ViewProps} from './usePattern';

const USUAL_FRETS = 15;
const ROLES = ['root', 'chord', 'scale'] as const;

/** Where on the neck the pattern lies. */
export function NeckMap({shown, ...size}: ViewProps): ReactElement {
  const {settings, scale, notes, span} = shown;
  const theme = useTheme();
  const to = span.to > USUAL_FRETS ? LAST_FRET : USUAL_FRETS;
  const geometry = useGeometry({...size, ...settings, from: 0, to});
  return (
    <Board geometry={geometry} shaded={span}>
      {ROLES.map(role => (
        <Dots
          key={role}
          geometry={geometry}
          places={notes.filter(note => roleOf(scale.type, note.semitones) === role)}
          size={geometry.noteSize * 0.85}
          square={role === 'root'}
          fill={theme[`${role}Note`]}
          stroke={theme.noteEdge}
        />
      ))}
    </Board>
  );
}
