import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useTheme} from 'styled-components/native';

export type IconName = MaterialDesignIconsIconName;

export function Icon({
  name,
  color,
  size = 26,
}: {
  name: IconName;
  color?: string;
  size?: number;
}): ReactElement {
  const {ink} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={color ?? ink} size={size} />;
}
