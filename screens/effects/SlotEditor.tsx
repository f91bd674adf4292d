import {type ComponentType, memo, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../controls/Button';
import {Sized} from '../../controls/Sized';
import {Segments} from '../../controls/Segments';
import {presetOf} from '../../labels/effects';
import {GAP, Stack} from '../../Primitives';
import {EFFECT_PRESETS, type Preset, withPreset} from '../../records/effectPresets';
import {defaultSlot, valuesOf} from '../../records/effectSlot';
import {type EffectKind, infoOf, paramsOf} from '../../records/effectTable';
import {effectChanged} from '../../slices/effects';
import {useAppDispatch} from '../hooks';
import {ChorusPicture} from './ChorusPicture';
import {CompressorPicture} from './CompressorPicture';
import {DelayPicture} from './DelayPicture';
import {FlangerPicture} from './FlangerPicture';
import {ParamField} from './ParamField';
import type {PictureProps} from './Plot';
import {ResponsePicture} from './ResponsePicture';
import {ReverbPicture} from './ReverbPicture';
import {SyncControls} from './SyncControls';

const PICTURES: {[Kind in EffectKind]: ComponentType<PictureProps<Kind>>} = {
  reverb: ReverbPicture,
  delay: DelayPicture,
  flanger: FlangerPicture,
  eq: ResponsePicture,
  filter: ResponsePicture,
  chorus: ChorusPicture,
  compressor: CompressorPicture,
};

function Picture<Kind extends EffectKind>(props: PictureProps<Kind>): ReactElement {
  const Chosen: ComponentType<PictureProps<Kind>> = PICTURES[props.slot.kind];
  return <Chosen {...props} />;
}

const Presets = memo(function PresetsView({
  kind,
  bpmSync,
  chosen,
}: {
  kind: EffectKind;
  bpmSync: boolean;
  chosen?: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const presets: Preset[] = EFFECT_PRESETS[kind];
  return (
    <Segments
      label="Presets"
      textSize={15}
      segments={presets.map(({name}, value) => ({value, label: name}))}
      value={presets.findIndex(({name}) => name === chosen)}
      onChange={index =>
        dispatch(effectChanged(withPreset({...defaultSlot(kind), bpmSync}, presets[index])))
      }
    />
  );
});

export function SlotEditor({slot, bpm}: Pick<PictureProps, 'slot' | 'bpm'>): ReactElement {
  const dispatch = useAppDispatch();
  const {width, height} = useWindowDimensions();
  const sideBySide = width > height && width >= 640;
  const {kind, bpmSync} = slot;
  const {name: title, outOfPlay} = infoOf(kind);
  const unused = outOfPlay?.[bpmSync && bpm !== null ? 'synced' : 'manual'];
  const reset = `Reset ${title.toLowerCase()}`;
  const column = sideBySide && {flex: 1};
  return (
    <Stack style={{flexDirection: sideBySide ? 'row' : 'column', paddingBottom: 2 * GAP}}>
      <Stack style={column}>
        <Sized style={{height: 104, marginHorizontal: GAP}}>
          {size => <Picture {...size} {...{slot, bpm}} />}
        </Sized>
        <Presets {...{kind, bpmSync}} chosen={presetOf(slot)?.name} />
        {outOfPlay && <SyncControls kind={kind} on={bpmSync} />}
      </Stack>
      <Stack style={column}>
        {paramsOf(kind).map(
          ([name, param]) =>
            name !== unused && (
              <ParamField key={name} {...{kind, name, param}} value={valuesOf(slot)[name]} />
            ),
        )}
        <Button
          destructive
          label={reset}
          text={reset}
          onPress={() => dispatch(effectChanged(defaultSlot(kind)))}
        />
      </Stack>
    </Stack>
  );
}
