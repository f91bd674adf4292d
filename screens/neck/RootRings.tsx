import {type ReactElement, useContext} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {placesOf, type Position} from '../../theory/neck';
import {pitchClass} from '../../theory/scales';
import {degreeName} from '../../theory/spelling';
import {ChordRootContext} from '../chords/ChordFollower';
import type {Geometry} from './geometry';
import {NoteLabel} from './NoteLabel';
import {noteStyles} from './noteStyles';
import type {NeckSettings} from './usePattern';

interface RootRingsProps {
  settings: NeckSettings;
  geometry: Geometry;
  /** Where a note has its own name, or has been hidden and must not show one. */
  taken: readonly Position[];
}

/** Rings the playing chord's root, in the scale or not. It is all that a new chord redraws. */
export function RootRings({settings, geometry, taken}: RootRingsProps): ReactElement | null {
  const root = useContext(ChordRootContext);
  const styles = noteStyles(useTheme(), geometry.noteSize);
  if (!root) {
    return null;
  }
  const {scale, strings, labelStyle} = settings;
  const text =
    labelStyle === 'degree' ? degreeName(pitchClass(root.pitch - scale.keyRoot)) : root.name;
  return (
    <>
      {placesOf(root.pitch, strings, geometry).map(({string, fret}, i) => {
        const bare = !taken.some(note => note.string === string && note.fret === fret);
        return (
          <View
            key={i}
            aria-hidden
            testID={`ring ${string}${fret}`}
            style={[
              styles.ring,
              bare && styles.bareRing,
              {left: geometry.x(fret), top: geometry.y(string)},
            ]}
          >
            {bare && <NoteLabel bare text={text} styles={styles} />}
          </View>
        );
      })}
    </>
  );
}
