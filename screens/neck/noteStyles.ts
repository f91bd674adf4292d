import {lruMemoize} from '@reduxjs/toolkit';
import {StyleSheet, type TextStyle, type ViewStyle} from 'react-native';
import type {Palette} from '../../Palette';
import type {Role} from '../../theory/scales';

type NoteStyles = Record<Role | 'ring', ViewStyle> & Record<'letter' | 'letters', TextStyle>;

/** Sheets, not inline styles, which cost a browser several times as much for each of sixty notes. */
export const noteStyles = lruMemoize(
  (theme: Palette, size: number): NoteStyles => {
    const centred = (side: number): ViewStyle => ({
      alignItems: 'center',
      borderColor: theme.noteEdge,
      borderRadius: side / 2,
      borderWidth: 1,
      height: side,
      justifyContent: 'center',
      marginLeft: -side / 2,
      marginTop: -side / 2,
      position: 'absolute',
      width: side,
    });
    const lettering = (share: number): TextStyle => ({
      color: theme.noteInk,
      fontSize: size * share + (size < 24 ? 1 : 0),
      fontWeight: '700',
      includeFontPadding: false,
    });
    return StyleSheet.create({
      // A shape as well as a colour, for those who cannot tell the colours apart.
      root: {...centred(size), backgroundColor: theme.rootNote, borderRadius: size / 6},
      chord: {...centred(size), backgroundColor: theme.chordNote},
      scale: {...centred(size), backgroundColor: theme.scaleNote},
      ring: {
        ...centred(size / 2),
        backgroundColor: theme.wood,
        borderColor: theme.track,
        borderWidth: 1.5,
      },
      letter: lettering(0.58),
      letters: lettering(0.5),
    });
  },
  {maxSize: 12},
);
