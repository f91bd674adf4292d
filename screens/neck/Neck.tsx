import {memo, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {activatable} from '../../controls/assistive';
import {spoken} from '../../labels/music';
import type {ScaleSelection} from '../../records/scaleSelection';
import {type FretSpan, type FrettedNote} from '../../theory/neck';
import {roleOf, type Scale} from '../../theory/scales';
import {degreeName, noteName} from '../../theory/spelling';
import {Board} from './Board';
import {geometryOf, type NeckShape} from './geometry';
import {noteStyles} from './noteStyles';

export interface NeckProps extends NeckShape {
  scale: Scale;
  notes: readonly FrettedNote[];
  /** Drawn as faint rings: the scale around a pattern, or hidden notes. */
  rings?: readonly FrettedNote[];
  /** Without it the neck is a map: dots only, and nothing for a screen reader. */
  labelStyle?: ScaleSelection['labelStyle'];
  shaded?: FretSpan;
  /** Makes notes and rings buttons for a screen reader. */
  onNote?(note: FrettedNote): void;
}

const Notes = memo(function NotesView(props: Omit<NeckProps, 'shaded'>): ReactElement {
  const {scale, notes, rings = [], labelStyle, onNote} = props;
  const geometry = geometryOf(props);
  const styles = noteStyles(useTheme(), Math.round(geometry.noteSize));

  // One list in a fixed order, so that a screen reader keeps its place when a note is hidden.
  const marks = [...notes, ...rings]
    .map((note, i) => ({
      note,
      faint: i >= notes.length,
      left: geometry.x(note.fret),
      top: geometry.y(note.string),
    }))
    .sort((a, b) => b.top - a.top || a.left - b.left);
  return (
    <>
      {marks.map(({note, faint, left, top}, i) => {
        const name = noteName(scale, note.semitones);
        const text = labelStyle === 'degree' ? degreeName(note.semitones) : name;
        const label = `${spoken(name)}, ${note.string} string, fret ${note.fret}${faint ? ', hidden' : ''}`;
        return (
          <View
            // Moving a view costs less than making one.
            key={i}
            {...(labelStyle &&
              (onNote || !faint) && {accessible: true, role: 'img', 'aria-label': label})}
            {...(onNote && activatable(() => onNote(note)))}
            style={[styles[faint ? 'ring' : roleOf(scale.type, note.semitones)], {left, top}]}
          >
            {labelStyle && !faint && (
              <Text
                allowFontScaling={false}
                style={text.length > 1 ? styles.letters : styles.letter}
              >
                {text}
              </Text>
            )}
          </View>
        );
      })}
    </>
  );
});

/** Every view of a scale is drawn by this. */
export const Neck = memo(function NeckView({shaded, ...props}: NeckProps): ReactElement {
  return (
    <View aria-hidden={!props.labelStyle} style={{width: props.width, height: props.height}}>
      <Board {...props} shaded={shaded} geometry={geometryOf(props)} />
      <Notes {...props} />
    </View>
  );
});
