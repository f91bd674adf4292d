import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {spoken} from '../../labels/music';
import {FORMULAS, roleOf, type Scale} from '../../theory/scales';
import {degreeName, noteName} from '../../theory/spelling';
import {Neck} from './Neck';
import {PatternNeck} from './PatternNeck';
import type {ViewProps} from './usePattern';

const LEGEND_HEIGHT = 52;

/** The scale spelt out, each note over its degree. */
const Legend = memo(function LegendView({scale}: {scale: Scale}): ReactElement {
  const theme = useTheme();
  const colors = {root: theme.attention, chord: theme.accent, scale: theme.ink};
  const {semitones} = FORMULAS[scale.type];
  const names = semitones.map(each => noteName(scale, each));
  return (
    <View
      accessible
      role="img"
      aria-label={spoken(`Notes: ${names.join(', ')}`)}
      style={styles.legend}
    >
      {semitones.map((each, i) => (
        <View key={each} style={styles.entry}>
          <Text
            allowFontScaling={false}
            style={[styles.name, {color: colors[roleOf(scale.type, each)]}]}
          >
            {names[i]}
          </Text>
          <Text allowFontScaling={false} style={[styles.degree, {color: theme.faintInk}]}>
            {degreeName(each)}
          </Text>
        </View>
      ))}
    </View>
  );
});

export function SingleView({width, height, shown}: ViewProps): ReactElement {
  const {scale, strings, notes, span} = shown;
  const mapHeight = Math.max(44, Math.min(width / 5, height * 0.2));
  const legendHeight = height > 330 ? LEGEND_HEIGHT : 0;
  const neckHeight = Math.min(height - mapHeight - legendHeight - 4, (width * strings) / 6);
  return (
    <View style={[styles.column, {height}]}>
      <Neck
        {...{width, scale, strings, notes}}
        height={mapHeight}
        shaded={span}
        frets={{from: 0, to: Math.max(15, span.to)}}
      />
      <PatternNeck shown={shown} width={width} height={neckHeight} />
      {legendHeight > 0 && <Legend scale={scale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {justifyContent: 'space-evenly'},
  legend: {flexDirection: 'row', height: LEGEND_HEIGHT},
  entry: {alignItems: 'center', flex: 1},
  name: {fontSize: 24},
  degree: {fontSize: 15},
});
