import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Button} from '../../controls/Button';
import {Segments} from '../../controls/Segments';
import {resetEffects} from '../../flows/effects';
import {presetOf} from '../../labels/effects';
import {Detail, GAP, Stack} from '../../Primitives';
import {EFFECT_PRESETS, type Preset, withPreset} from '../../records/effectPresets';
import {defaultSlot} from '../../records/effectSlot';
import {type EffectKind, infoOf, paramsOf} from '../../records/effectTable';
import {effectChanged, selectSlot} from '../../slices/effects';
import {selectTempo} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';
import {ParamField} from './ParamField';
import {SyncControls} from './SyncControls';

const Fields = styled(Stack)`
  padding: 4px 0 ${2 * GAP}px;
`;

const Purpose = styled(Detail)`
  padding: 0 ${GAP}px;
`;

function Presets({kind, bpmSync}: {kind: EffectKind; bpmSync: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => presetOf(selectSlot(state, kind)));
  const presets: Preset[] = EFFECT_PRESETS[kind];
  return (
    <Segments
      label="Presets"
      segments={presets.map(({name}, value) => ({value, label: name}))}
      value={chosen && presets.indexOf(chosen)}
      onChange={index =>
        dispatch(effectChanged(withPreset({...defaultSlot(kind), bpmSync}, presets[index])))
      }
    />
  );
}

/** Each part reads its own value, so that a drag redraws one field. */
export function SlotEditor({kind}: {kind: EffectKind}): ReactElement {
  const dispatch = useAppDispatch();
  const bpmSync = useAppSelector(state => selectSlot(state, kind).bpmSync);
  const hasTempo = useAppSelector(state => selectTempo(state) !== null);
  const {name: title, purpose, outOfPlay} = infoOf(kind);
  const unused = outOfPlay?.[bpmSync && hasTempo ? 'synced' : 'manual'];
  const reset = `Reset ${title.toLowerCase()}`;
  return (
    <Fields>
      <Purpose>{purpose}</Purpose>
      <Presets {...{kind, bpmSync}} />
      {outOfPlay && <SyncControls kind={kind} on={bpmSync} />}
      {paramsOf(kind).map(
        ([name, param]) => name !== unused && <ParamField key={name} {...{kind, name, param}} />,
      )}
      <Button destructive label={reset} text={reset} onPress={() => dispatch(resetEffects(kind))} />
    </Fields>
  );
}
