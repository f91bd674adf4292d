import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ChordDisplay} from '../chords/ChordDisplay';
import {ChordFollower} from '../chords/ChordFollower';
import {useIsLandscape} from '../hooks';
import {useIsTight} from './useIsTight';

/** Puts a loop's chords over a view of the scale, or beside it where there is width to spare. */
export function WithChords({children}: {children: ReactNode}): ReactElement {
  const {width, height} = useWindowDimensions();
  const tight = useIsTight();
  const beside = useIsLandscape() && !tight;
  return (
    <ChordFollower>
      <View style={[styles.fill, beside && styles.beside]}>
        <ChordDisplay
          {...(beside ? {width: width * 0.18} : {height: Math.max(38, height * 0.075)})}
        />
        {children}
      </View>
    </ChordFollower>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, beside: {flexDirection: 'row'}});
