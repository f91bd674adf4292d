import type {ReactElement} from 'react';
import {Measured} from '../controls/Measured';
import {scaleLabel} from '../labels/music';
import {GAP, Panel} from '../Primitives';
import {FretboardControls} from './neck/FretboardControls';
import {FretboardView} from './neck/FretboardView';
import {usePattern} from './neck/usePattern';
import {Screen, TitleBar} from './Screen';

export function Fretboard(): ReactElement {
  const shown = usePattern();
  return (
    <Screen
      top={<TitleBar title={scaleLabel(shown.scale)} />}
      bottom={
        <Panel>
          <FretboardControls />
        </Panel>
      }
    >
      <Measured style={{flex: 1, margin: GAP}}>
        {size => <FretboardView {...size} shown={shown} />}
      </Measured>
    </Screen>
  );
}
