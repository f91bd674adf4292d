import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {spoken} from '../../labels/music';
import {GAP, TYPE} from '../../Primitives';
import {FORMULAS, roleOf} from '../../theory/scales';
import {degreeName, noteName} from '../../theory/spelling';
import {NeckMap} from './NeckMap';
import {PatternNeck} from './PatternNeck';
import type {NeckSettings, ViewProps} from './usePattern';

const LEGEND_HEIGHT = 52;
/** The least heights that leave the pattern its room. */
const NEEDS = {map: 290, legend: 380};

/** The scale spelt out, each note over its degree. */
const Legend = memo(function LegendView({scale, labelStyle}: NeckSettings): ReactElement {
  const theme = useTheme();
  const colors = {root: theme.attention, chord: theme.accent, scale: theme.ink};
  const {semitones} = FORMULAS[scale.type];
  const names = semitones.map(each => noteName(scale, each));
  const said = names.map((name, i) =>
    labelStyle === 'degree' ? `${degreeName(semitones[i])} is ${name}` : name,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={spoken(`Notes: ${said.join(', ')}`)}
      // On a panel, so that it is not read as belonging to the frets above.
      style={[styles.legend, {backgroundColor: theme.panel}]}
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
  const {settings} = shown;
  // On its side a map would be squashed, and its fret numbers would vie with the neck's.
  const hasMap = height >= Math.max(NEEDS.map, width * 0.75);
  const mapHeight = hasMap ? Math.min(width / 4.5, height * 0.22) : 0;
  const legendHeight = height >= NEEDS.legend ? LEGEND_HEIGHT : 0;
  const room = height - mapHeight - legendHeight - (hasMap ? 2 * GAP : 0);
  return (
    <View style={styles.column}>
      {hasMap && <NeckMap {...{shown, width}} height={mapHeight} />}
      <PatternNeck
        {...{shown, width}}
        height={Math.min(room, (width * settings.strings) / 5)}
        ownMap={!hasMap}
      />
      {legendHeight > 0 && <Legend {...settings} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, justifyContent: 'space-evenly'},
  legend: {alignItems: 'center', borderRadius: 4, flexDirection: 'row', height: LEGEND_HEIGHT},
  entry: {alignItems: 'center', flex: 1},
  name: {fontSize: TYPE.title},
  degree: {fontSize: TYPE.detail},
});
