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

/** A scrolling column of controls, no wider than is comfortable on a tablet. */
export const Form = styled.ScrollView.attrs({
  contentContainerStyle: {
    alignSelf: 'center',
    gap: GAP,
    maxWidth: 720,
    padding: GAP,
    width: '100%',
  },
  keyboardShouldPersistTaps: 'handled',
})`
  flex: 1;
`;
