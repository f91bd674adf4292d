import {type ReactElement, useMemo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {TYPE} from '../../Primitives';
import {scaleChanged} from '../../slices/scale';
import {spanOf, widened} from '../../theory/neck';
import {PATTERN_FRETS, patternNotes, PATTERNS} from '../../theory/patterns';
import {useAppDispatch} from '../hooks';
import {Neck} from './Neck';
import {FRAME, NUMBER_ROOM, summaryGrid} from './summaryGrid';
import type {ViewProps} from './usePattern';

export function SummaryView({shown, width, height}: ViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const {settings, octaveUpFrom, pattern: current} = shown;
  const cells = useMemo(
    () =>
      summaryGrid({width, height}, settings.strings).map((cell, i) => {
        const notes = patternNotes(settings.scale, PATTERNS[i], settings.strings, octaveUpFrom);
        return {...cell, pattern: PATTERNS[i], notes, span: spanOf(notes)};
      }),
    [width, height, settings, octaveUpFrom],
  );
  return (
    <View role="radiogroup" aria-label="Pattern" style={styles.grid}>
      {cells.map(({pattern, notes, span, neck, numberOnTop, ...size}) => (
        <Pressable
          key={pattern}
          role="radio"
          aria-label={`Pattern ${pattern}, frets ${span.from} to ${span.to}`}
          aria-checked={pattern === current}
          onPress={() => dispatch(scaleChanged({pattern}))}
          style={({pressed}) => [
            styles.cell,
            !numberOnTop && styles.beside,
            {...size, borderColor: pattern === current || pressed ? theme.accent : theme.panel},
          ]}
        >
          <Text allowFontScaling={false} style={[styles.number, {color: theme.ink}]}>
            {pattern}
          </Text>
          <Neck {...neck} {...widened(span, PATTERN_FRETS)} {...{settings, notes}} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {alignItems: 'center', borderRadius: 4, borderWidth: 2, padding: FRAME - 2},
  beside: {flexDirection: 'row'},
  number: {
    fontSize: TYPE.heading,
    fontWeight: '700',
    lineHeight: NUMBER_ROOM,
    textAlign: 'center',
    width: NUMBER_ROOM,
  },
});
