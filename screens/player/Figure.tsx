import styled from 'styled-components/native';
import {Detail} from '../../Primitives';

/** A time, whose digits keep their places as they change. */
export const Figure = styled(Detail).attrs({maxFontSizeMultiplier: 1.3})<{$faint?: boolean}>`
  color: ${({theme, $faint}) => ($faint ? theme.faintInk : theme.ink)};
  font-variant: tabular-nums;
  text-align: center;
`;
