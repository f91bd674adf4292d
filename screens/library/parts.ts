import styled from 'styled-components/native';
import {Detail, GAP, Stack} from '../../Primitives';

/** The controls above a list, which scroll with it. */
export const ListHeader = styled(Stack)`
  padding: ${GAP}px;
`;

/** A row's text, in the width that its buttons leave. */
export const RowText = styled.View`
  flex: 1;
`;

export const Remark = styled(Detail)<{$attention: boolean}>`
  color: ${({theme, $attention}) => ($attention ? theme.attention : theme.faintInk)};
`;
