import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Segments} from '../controls/Segments';
import {Toggle} from '../controls/Toggle';
import {version} from '../package.json';
import {Body, Detail, Form, Heading} from '../Primitives';
import {preferencesChanged} from '../slices/preferences';
import {useAppDispatch, useAppSelector} from './hooks';
import {ScaleOption} from './practice/ScaleOption';
import {Screen, TitleBar} from './Screen';
import {BackupSettings} from './settings/BackupSettings';
import {CloudCopyBar} from './settings/CloudCopyBar';
import {PedalSettings} from './settings/PedalSettings';

const THEMES = [
  {value: 'dark', label: 'Dark'},
  {value: 'light', label: 'Light'},
] as const;

const Section = styled(Heading).attrs({role: 'heading'})`
  margin-top: 12px;
`;

export function Settings(): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return (
    <Screen top={<TitleBar title="Settings" />} bottom={<CloudCopyBar />}>
      <Form>
        <Section>Display</Section>
        <ScaleOption field="strings" />
        <ScaleOption field="labelStyle" />
        <Segments
          label="Theme"
          columns={2}
          segments={THEMES}
          value={preferences.theme}
          onChange={theme => dispatch(preferencesChanged({theme}))}
        />
        <Toggle
          showLabel
          label="Left-handed"
          on={preferences.leftHanded}
          onChange={leftHanded => dispatch(preferencesChanged({leftHanded}))}
        />
        <Section>Pedals</Section>
        <PedalSettings />
        <Section>Backup</Section>
        <BackupSettings />
        <Section>About</Section>
        <Body>{`Bass Scale Trainer ${version}`}</Body>
        <Detail>No accounts, ads or tracking. Your songs never leave this device.</Detail>
        <Detail>
          The loops are played with the FluidR3 soundfont by Frank Wen and Toby Smithe (MIT). Sound
          is by react-native-audio-api from Software Mansion (MIT), with FFmpeg (LGPL) on phones and
          Mediabunny (MPL 2.0) in browsers. Icons are Material Design Icons from Pictogrammers
          (Apache 2.0).
        </Detail>
      </Form>
    </Screen>
  );
}
