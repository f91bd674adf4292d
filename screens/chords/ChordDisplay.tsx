import {lruMemoize} from '@reduxjs/toolkit';
import {type ReactElement, useContext} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Sized, type Size} from '../../controls/Sized';
import {spokenChord} from '../../labels/chords';
import type {Palette} from '../../Palette';
import {GAP} from '../../Primitives';
import {type ChartPlace, ChartPlaceContext} from './ChordFollower';

/** The room for the longest of each, such as F♯9sus4, in sizes of the present chord's type. */
const WIDTHS = {present: 3.2, next: 3, bar: 2};
const SMALLER = 0.66;

const letterings = lruMemoize(
  (theme: Palette, size: number) => {
    const bold = {fontWeight: '700', includeFontPadding: false} as const;
    return StyleSheet.create({
      present: {...bold, color: theme.chordRing, fontSize: size},
      presentQuality: {fontSize: size * SMALLER},
      other: {...bold, color: theme.ink, fontSize: size * SMALLER},
      otherQuality: {fontSize: size * SMALLER ** 2},
      aside: {color: theme.faintInk, fontSize: Math.max(11, size / 3), fontWeight: '400'},
    });
  },
  {maxSize: 3},
);

// The type is as large as its room allows, so the system's text size cannot add to it.
const FITTED = {adjustsFontSizeToFit: true, allowFontScaling: false, numberOfLines: 1} as const;

function Chart({place, width, height}: Size & {place: ChartPlace}): ReactElement {
  const {chord, next, bar, bars} = place;
  const stacked = height > width;
  const size = stacked
    ? Math.min(width / WIDTHS.present, height / 4)
    : Math.min(width / (WIDTHS.present + WIDTHS.next + WIDTHS.bar), height * 0.84);
  const type = letterings(useTheme(), Math.floor(size));
  return (
    <View
      accessible
      role="img"
      aria-label={`Chord ${spokenChord(chord)}, ${next ? `then ${spokenChord(next)}, ` : ''}bar ${bar} of ${bars}`}
      style={stacked ? styles.column : styles.row}
    >
      <Text {...FITTED} style={[type.present, !stacked && styles.present]}>
        {chord.rootName}
        <Text style={type.presentQuality}>{chord.quality}</Text>
      </Text>
      <Text {...FITTED} style={[type.other, !stacked && styles.next]}>
        <Text style={type.aside}>{next ? 'next ' : ' '}</Text>
        {next?.rootName}
        <Text style={type.otherQuality}>{next?.quality}</Text>
      </Text>
      <Text {...FITTED} style={[type.other, !stacked && styles.bar]}>
        <Text style={type.aside}>bar </Text>
        {bar}
        <Text style={type.aside}>{`/${bars}`}</Text>
      </Text>
    </View>
  );
}

/**
 * The present chord, the next and the bar: a row of the given height, or a column of the given
 * width. It needs a `ChordFollower` around it, and is absent for an import.
 */
export function ChordDisplay(room: {height: number} | {width: number}): ReactElement | null {
  const place = useContext(ChartPlaceContext);
  return (
    place && <Sized style={[styles.room, room]}>{size => <Chart {...size} place={place} />}</Sized>
  );
}

const styles = StyleSheet.create({
  room: {marginHorizontal: GAP},
  row: {alignItems: 'center', flex: 1, flexDirection: 'row'},
  column: {alignItems: 'center', flex: 1, gap: GAP, justifyContent: 'center'},
  present: {flex: WIDTHS.present},
  next: {flex: WIDTHS.next},
  bar: {flex: WIDTHS.bar, textAlign: 'right'},
});
