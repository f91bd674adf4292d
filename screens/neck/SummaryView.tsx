import {type ReactElement, useMemo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {scaleChanged} from '../../slices/scale';
import {spanOf, widened} from '../../theory/neck';
import {PATTERN_FRETS, patternNotes, PATTERNS} from '../../theory/patterns';
import {useAppDispatch} from '../hooks';
import {bestColumns} from './geometry';
import {Neck} from './Neck';
import type {ViewProps} from './usePattern';

const FRAME = 4;

export function SummaryView({shown, ...size}: ViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const {scale, strings, labelStyle, pattern: current} = shown;
  const shapes = useMemo(
    () =>
      PATTERNS.map(pattern => {
        const notes = patternNotes(scale, pattern, strings);
        const span = spanOf(notes);
        return {pattern, notes, span, frets: widened(span, PATTERN_FRETS)};
      }),
    [scale, strings],
  );
  const columns = bestColumns(size, PATTERNS.length);
  const width = Math.floor(size.width / columns);
  const height = Math.floor(size.height / Math.ceil(PATTERNS.length / columns));
  const numberWidth = width > 260 ? 40 : 20;
  return (
    <View role="radiogroup" aria-label="Pattern" style={styles.grid}>
      {shapes.map(({pattern, notes, span, frets}) => (
        <Pressable
          key={pattern}
          role="radio"
          aria-label={`Pattern ${pattern}, frets ${span.from} to ${span.to}`}
          aria-checked={pattern === current}
          onPress={() => dispatch(scaleChanged({pattern}))}
          style={({pressed}) => [
            styles.cell,
            {
              width,
              height,
              borderColor: pattern === current || pressed ? theme.accent : theme.panel,
            },
          ]}
        >
          <Text
            allowFontScaling={false}
            style={[styles.number, {color: theme.ink, width: numberWidth}]}
          >
            {pattern}
          </Text>
          <Neck
            {...{scale, strings, labelStyle, notes, frets}}
            width={width - numberWidth - 2 * FRAME}
            height={height - 2 * FRAME}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {
    alignItems: 'center',
    borderRadius: 4,
    borderWidth: 2,
    flexDirection: 'row',
    padding: FRAME - 2,
  },
  number: {fontSize: 22, textAlign: 'center'},
});
