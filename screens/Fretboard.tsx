import type {ReactElement} from 'react';
import {Measured} from '../controls/Measured';
import {scaleLabel} from '../labels/music';
import {GAP, Panel} from '../Primitives';
import {selectShownScale} from '../slices/selectors';
import {useAppSelector} from './hooks';
import {FretboardControls} from './neck/FretboardControls';
import {FretboardView} from './neck/FretboardView';
import {Screen, TitleBar} from './Screen';

export function Fretboard(): ReactElement {
  const scale = useAppSelector(selectShownScale);
  return (
    <Screen
      top={<TitleBar title={scaleLabel(scale)} />}
      bottom={
        <Panel>
          <FretboardControls />
        </Panel>
      }
    >
      <Measured style={{flex: 1, margin: GAP}}>{size => <FretboardView {...size} />}</Measured>
    </Screen>
  );
}
