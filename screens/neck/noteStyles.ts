import {lruMemoize} from '@reduxjs/toolkit';
import {StyleSheet, type TextStyle, type ViewStyle} from 'react-native';
import type {Palette} from '../../Palette';
import type {Role} from '../../theory/scales';

export type NoteStyles = Record<Role | 'hidden' | 'ring' | 'bareRing', ViewStyle> &
  Record<'letter' | 'letters' | 'bareInk', TextStyle>;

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
    // Small notes give more of themselves to their letters.
    const lettering = (share: number): TextStyle => ({
      color: theme.noteInk,
      fontSize: Math.max(size * share, Math.min(size * share + 3, 15)),
      fontWeight: '700',
      includeFontPadding: false,
    });
    return StyleSheet.create({
      // A shape as well as a colour, for those who cannot tell the colours apart.
      root: {...centred(size), backgroundColor: theme.rootNote, borderRadius: size / 6},
      chord: {...centred(size), backgroundColor: theme.chordNote},
      scale: {...centred(size), backgroundColor: theme.scaleNote},
      hidden: {...centred(size), borderWidth: 0},
      ring: {
        ...centred(size * 1.25),
        borderColor: theme.chordRing,
        borderWidth: Math.max(2.5, size * 0.11),
        pointerEvents: 'none',
      },
      bareRing: {backgroundColor: theme.wood},
      letter: lettering(0.62),
      letters: lettering(0.52),
      bareInk: {color: theme.ink},
    });
  },
  {maxSize: 12},
);
