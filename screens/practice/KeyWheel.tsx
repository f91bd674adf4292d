import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {TYPE} from '../../Primitives';
import {scaleChanged} from '../../slices/scale';
import {FORMULAS} from '../../theory/scales';
import {rootName} from '../../theory/spelling';
import {useAppDispatch, useAppSelector} from '../hooks';

const ROOTS = Array.from({length: 12}, (_, keyRoot) => keyRoot);

const Outline = styled.View`
  border: 2px solid ${({theme}) => theme.accent};
  border-radius: 4px;
  overflow: hidden;
`;

export function KeyWheel(): ReactElement {
  const dispatch = useAppDispatch();
  const {ink, ground} = useTheme();
  const chosen = useAppSelector(state => state.scale.keyRoot);
  const mode = useAppSelector(state => FORMULAS[state.scale.type].mode);
  const lettering = {backgroundColor: ground, color: ink, fontSize: TYPE.title};
  return (
    <Outline>
      <Picker
        accessibilityLabel="Key"
        selectedValue={String(chosen)}
        onValueChange={value => dispatch(scaleChanged({keyRoot: Number(value)}))}
        mode="dropdown"
        dropdownIconColor={ink}
        style={[lettering, Platform.OS === 'web' && styles.select]}
        itemStyle={[styles.wheel, {color: ink}]}
      >
        {ROOTS.map(keyRoot => (
          <Picker.Item
            key={keyRoot}
            value={String(keyRoot)}
            label={rootName({keyRoot, mode})}
            color={ink}
            style={lettering}
          />
        ))}
      </Picker>
    </Outline>
  );
}

const styles = StyleSheet.create({
  select: {borderWidth: 0, height: 48, paddingHorizontal: 8},
  wheel: {fontSize: TYPE.title, height: 132},
});
