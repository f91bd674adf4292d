import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {activatable} from '../../controls/assistive';
import {spoken} from '../../labels/music';
import {type FrettedNote, positionId} from '../../theory/neck';
import {roleOf} from '../../theory/scales';
import {degreeName, noteName} from '../../theory/spelling';
import type {Geometry} from './geometry';
import {NoteLabel} from './NoteLabel';
import {noteStyles} from './noteStyles';
import type {NeckSettings} from './usePattern';

export interface NotesProps {
  settings: NeckSettings;
  notes: readonly FrettedNote[];
  /** Those of `notes`, such as "E:5", that are only a place to tap. */
  hidden?: readonly string[];
  /** Makes the notes buttons for a screen reader. */
  onNote?(note: FrettedNote): void;
}

export const Notes = memo(function NotesView(
  props: NotesProps & {geometry: Geometry},
): ReactElement {
  const {settings, geometry, notes, hidden, onNote} = props;
  const {scale, labelStyle} = settings;
  const styles = noteStyles(useTheme(), geometry.noteSize);
  return (
    <>
      {notes.map((note, i) => {
        const {semitones, string, fret} = note;
        const isHidden = hidden?.includes(positionId(note));
        const name = noteName(scale, semitones);
        const degree = labelStyle === 'degree' && degreeName(semitones);
        const said = spoken(degree ? `${name}, degree ${degree}` : name);
        return (
          <View
            // Moving a view costs less than making one.
            key={i}
            accessible
            role="img"
            aria-label={`${said}, ${string} string, fret ${fret}${isHidden ? ', hidden' : ''}`}
            {...(onNote && activatable(() => onNote(note)))}
            style={[
              styles[isHidden ? 'hidden' : roleOf(scale.type, semitones)],
              {left: geometry.x(fret), top: geometry.y(string)},
            ]}
          >
            {!isHidden && <NoteLabel text={degree || name} styles={styles} />}
          </View>
        );
      })}
    </>
  );
});
