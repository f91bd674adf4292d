import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Sized} from '../controls/Sized';
import {scaleLabel} from '../labels/music';
import {GAP} from '../Primitives';
import {useIsLandscape} from './hooks';
import {FretboardControls} from './neck/FretboardControls';
import {FretboardView} from './neck/FretboardView';
import {usePattern} from './neck/usePattern';
import {PlayerBar} from './player/PlayerBar';
import {WithChords} from './practice/WithChords';
import {Screen, TitleBar} from './Screen';

export function Fretboard(): ReactElement {
  const shown = usePattern();
  const landscape = useIsLandscape();
  return (
    <Screen
      top={
        <>
          <TitleBar title={scaleLabel(shown.scale)}>
            {landscape ? <FretboardControls /> : null}
          </TitleBar>
          {!landscape && <FretboardControls />}
        </>
      }
      bottom={<PlayerBar />}
    >
      <WithChords>
        <Sized style={styles.neck}>{size => <FretboardView {...size} shown={shown} />}</Sized>
      </WithChords>
    </Screen>
  );
}

const styles = StyleSheet.create({neck: {flex: 1, margin: GAP}});
