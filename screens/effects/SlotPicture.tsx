import {type ComponentType, memo, type ReactElement, useDeferredValue} from 'react';
import type {Size} from '../../controls/Sized';
import type {EffectKind} from '../../records/effectTable';
import {selectSlot} from '../../slices/effects';
import {useAppSelector} from '../hooks';
import {ChorusPicture} from './ChorusPicture';
import {CompressorPicture} from './CompressorPicture';
import {DelayPicture} from './DelayPicture';
import {FlangerPicture} from './FlangerPicture';
import type {PictureProps} from './Plot';
import {EqualizerPicture, FilterPicture} from './ResponsePicture';
import {ReverbPicture} from './ReverbPicture';

const PICTURES: {[Kind in EffectKind]: ComponentType<PictureProps<Kind>>} = {
  reverb: ReverbPicture,
  delay: DelayPicture,
  flanger: FlangerPicture,
  eq: EqualizerPicture,
  filter: FilterPicture,
  chorus: ChorusPicture,
  compressor: CompressorPicture,
};

function Picture<Kind extends EffectKind>(props: PictureProps<Kind>): ReactElement {
  const Chosen: ComponentType<PictureProps<Kind>> = PICTURES[props.slot.kind];
  return <Chosen {...props} />;
}

const SteadyPicture = memo(Picture);

export function SlotPicture({kind, ...size}: Size & {kind: EffectKind}): ReactElement {
  // Drawn in a turn of its own, so that a drag's change to the sound and to the picture share no frame.
  const slot = useDeferredValue(useAppSelector(state => selectSlot(state, kind)));
  const bypassed = useAppSelector(state => state.preferences.bypassEffects);
  return <SteadyPicture {...size} slot={slot} heard={slot.enabled && !bypassed} />;
}
