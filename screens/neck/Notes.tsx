import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {activatable} from '../../controls/assistive';
import {spoken} from '../../labels/music';
import type {FrettedNote} from '../../theory/neck';
import {roleOf} from '../../theory/scales';
import {degreeName, noteName} from '../../theory/spelling';
import type {Geometry} from './geometry';
import {NoteLabel} from './NoteLabel';
import {noteStyles} from './noteStyles';
import type {NeckSettings} from './usePattern';

export interface NotesProps {
  settings: NeckSettings;
  notes: readonly FrettedNote[];
  /** Drawn as faint rings: the scale around a pattern, or hidden notes. */
  faint?: readonly FrettedNote[];
  /** Dots only, and nothing for a screen reader. */
  map?: boolean;
  /** Makes notes and faint rings buttons for a screen reader. */
  onNote?(note: FrettedNote): void;
}

export const Notes = memo(function NotesView(
  props: NotesProps & {geometry: Geometry},
): ReactElement {
  const {settings, geometry, notes, faint = [], map, onNote} = props;
  const {scale, labelStyle} = settings;
  const styles = noteStyles(useTheme(), geometry.noteSize);

  // One list in a fixed order, so that a screen reader keeps its place when a note is hidden.
  const marks = [...notes, ...faint]
    .map((note, i) => ({note, isFaint: i >= notes.length, top: geometry.y(note.string)}))
    .sort((a, b) => b.top - a.top || a.note.fret - b.note.fret);
  return (
    <>
      {marks.map(({note, isFaint, top}, i) => {
        const name = noteName(scale, note.semitones);
        const degree = labelStyle === 'degree' && degreeName(note.semitones);
        const label = spoken(
          `${name}, ${degree ? `degree ${degree}, ` : ''}${note.string} string, fret ${note.fret}${isFaint ? ', hidden' : ''}`,
        );
        return (
          <View
            // Moving a view costs less than making one.
            key={i}
            {...(!map &&
              (onNote || !isFaint) && {accessible: true, role: 'img', 'aria-label': label})}
            {...(onNote && activatable(() => onNote(note)))}
            style={[
              styles[isFaint ? 'faint' : roleOf(scale.type, note.semitones)],
              {left: geometry.x(note.fret), top},
            ]}
          >
            {!map && !isFaint && <NoteLabel text={degree || name} styles={styles} />}
          </View>
        );
      })}
    </>
  );
});
