import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, type TextStyle, View, type ViewStyle} from 'react-native';
import {useTheme} from 'styled-components/native';
import {activatable} from '../../controls/assistive';
import {spoken} from '../../labels/music';
import type {Palette} from '../../Palette';
import type {ScaleSelection} from '../../records/scaleSelection';
import {type FretSpan, type FrettedNote, positionId} from '../../theory/neck';
import {type Role, roleOf, type Scale} from '../../theory/scales';
import {degreeName, noteName} from '../../theory/spelling';
import {Board} from './Board';
import {geometryOf, type NeckShape} from './geometry';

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

function roleStyles(theme: Palette, size: number): Record<Role, ViewStyle> {
  const round = {borderColor: theme.noteEdge, borderRadius: size / 2, height: size, width: size};
  return {
    // A shape as well as a colour, for those who cannot tell the colours apart.
    root: {...round, backgroundColor: theme.rootNote, borderRadius: size / 6},
    chord: {...round, backgroundColor: theme.chordNote},
    scale: {...round, backgroundColor: theme.scaleNote},
  };
}

/** Every view of a scale is drawn by this. */
export const Neck = memo(function NeckView(props: NeckProps): ReactElement {
  const {scale, notes, rings = [], labelStyle, onNote, width, height} = props;
  const theme = useTheme();
  const geometry = geometryOf(props);
  const size = geometry.noteSize;
  const roles = roleStyles(theme, size);
  const ringSize = size * 0.5;
  const ring: ViewStyle = {
    borderColor: theme.track,
    borderRadius: size,
    backgroundColor: theme.wood,
    borderWidth: 1.5,
    height: ringSize,
    width: ringSize,
  };

  const place = (note: FrettedNote, side: number): ViewStyle => ({
    left: geometry.x(note.fret) - side / 2,
    top: geometry.y(note.string) - side / 2,
  });
  const describe = (note: FrettedNote): string =>
    `${spoken(noteName(scale, note.semitones))}, ${note.string} string, fret ${note.fret}`;
  const lettering = (text: string): TextStyle => ({
    color: theme.noteInk,
    fontSize: size * (text.length > 1 ? 0.5 : 0.58) + (size < 24 ? 1 : 0),
  });

  // One list in a fixed order, so that a screen reader keeps its place when a note is hidden.
  const marks = [
    ...notes.map(note => ({note, faint: false})),
    ...rings.map(note => ({note, faint: true})),
  ].sort(
    (a, b) => geometry.y(b.note.string) - geometry.y(a.note.string) || a.note.fret - b.note.fret,
  );
  return (
    <View aria-hidden={!labelStyle} style={{width, height}}>
      <Board {...props} geometry={geometry} />
      {marks.map(({note, faint}) => {
        const text =
          labelStyle === 'degree' ? degreeName(note.semitones) : noteName(scale, note.semitones);
        const announced = labelStyle && (onNote || !faint);
        return (
          <View
            key={positionId(note)}
            {...(announced && {
              accessible: true,
              role: 'img',
              'aria-label': describe(note) + (faint ? ', hidden' : ''),
            })}
            {...(onNote && activatable(() => onNote(note)))}
            style={[
              styles.note,
              faint ? ring : roles[roleOf(scale.type, note.semitones)],
              place(note, faint ? ringSize : size),
            ]}
          >
            {labelStyle && !faint && (
              <Text
                allowFontScaling={false}
                selectable={false}
                style={[styles.text, lettering(text)]}
              >
                {text}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  note: {alignItems: 'center', borderWidth: 1, justifyContent: 'center', position: 'absolute'},
  text: {fontWeight: '700', includeFontPadding: false},
});
