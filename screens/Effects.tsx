import {type ReactElement, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Button} from '../controls/Button';
import {Sections} from '../controls/Sections';
import {ignoreSecondTap} from '../controls/TapGuard';
import {bypassEffects, resetEffects} from '../flows/effects';
import {Detail, GAP} from '../Primitives';
import {EFFECT_KINDS, type EffectKind} from '../records/effectTable';
import {SlotEditor} from './effects/SlotEditor';
import {SlotHead} from './effects/SlotHead';
import {useAppDispatch, useAppSelector} from './hooks';
import {PlayerBar} from './player/PlayerBar';
import {Screen, TitleBar} from './Screen';

/** Upright phones and tablets have the height for a picture above its sliders. */
const STACKED_FROM_HEIGHT = 500;

const Lead = styled(Detail)`
  padding: ${GAP}px;
`;

/** One slot is open at a time, so at most one meter runs. */
function Slots(): ReactElement {
  const [open, setOpen] = useState<EffectKind | null>(null);
  const {width, height} = useWindowDimensions();
  const beside = width > height && height < STACKED_FROM_HEIGHT;
  const pictureHeight = Math.round(
    Math.min(200, Math.max(116, beside ? height - 200 : height / 5)),
  );
  function toggle(kind: EffectKind): void {
    ignoreSecondTap();
    setOpen(kind === open ? null : kind);
  }
  return (
    <Sections
      {...{open, beside}}
      keys={EFFECT_KINDS}
      lead={<Lead>Effects act on the track, not on your bass.</Lead>}
      renderHead={kind => (
        <SlotHead {...{kind, pictureHeight}} open={kind === open} onPress={() => toggle(kind)} />
      )}
      renderBody={kind => <SlotEditor kind={kind} />}
    />
  );
}

function Actions(): ReactElement {
  const dispatch = useAppDispatch();
  const bypassed = useAppSelector(state => state.preferences.bypassEffects);
  return (
    <>
      <Button
        label="Bypass all effects"
        text="Bypass"
        selected={bypassed}
        onPress={() => dispatch(bypassEffects(!bypassed))}
      />
      <Button
        destructive
        label="Reset all effects"
        text="Reset all"
        onPress={() => dispatch(resetEffects())}
      />
    </>
  );
}

export function Effects(): ReactElement {
  return (
    <Screen
      top={
        <TitleBar title="Effects">
          <Actions />
        </TitleBar>
      }
      bottom={<PlayerBar />}
    >
      <Slots />
    </Screen>
  );
}
