import {Platform} from 'react-native';
import styled from 'styled-components/native';

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const GAP = 6;

/** Text in a drawing, which a browser would otherwise set in a serif. */
export const DRAWING_FONT = Platform.select({web: '-apple-system, "Segoe UI", Roboto, sans-serif'});

export const Body = styled.Text.attrs({maxFontSizeMultiplier: 1.8})`
  color: ${({theme}) => theme.ink};
  font-size: 18px;
`;

export const Detail = styled(Body)`
  color: ${({theme}) => theme.faintInk};
  font-size: 15px;
`;

export const Heading = styled(Body).attrs({maxFontSizeMultiplier: 1.3})`
  font-size: 20px;
  font-weight: 500;
`;

/** What an empty list says. */
export const Sentence = styled(Body)`
  font-size: 20px;
  padding: 24px 16px;
  text-align: center;
`;

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${GAP}px;
`;

export const Stack = styled.View`
  gap: ${GAP}px;
`;

export const Panel = styled(Stack)`
  background-color: ${({theme}) => theme.panel};
  padding: ${GAP}px;
`;

export const Ground = styled.View`
  background-color: ${({theme}) => theme.ground};
  flex: 1;
`;

/** Something that needs the user, with its buttons. */
export const Notice = styled(Panel)`
  border: 2px solid ${({theme}) => theme.attention};
  border-radius: 4px;
`;

/** A scrolling list's content, no wider than is comfortable on a tablet. */
export const COLUMN = {alignSelf: 'center', maxWidth: 720, width: '100%'} as const;

export const Form = styled.ScrollView.attrs({
  contentContainerStyle: {...COLUMN, gap: GAP, padding: GAP},
  keyboardShouldPersistTaps: 'handled',
})`
  flex: 1;
`;
