import {Platform} from 'react-native';
import styled from 'styled-components/native';

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const GAP = 6;

/** Every size of type, in points. Only the lettering of a drawing scales with the drawing. */
export const TYPE = {title: 24, heading: 20, body: 18, detail: 15} as const;
export type TypeSize = (typeof TYPE)[keyof typeof TYPE];

/** Text in a drawing, which a browser would otherwise set in a serif. */
export const DRAWING_FONT = Platform.select({web: '-apple-system, "Segoe UI", Roboto, sans-serif'});

export const Body = styled.Text.attrs({maxFontSizeMultiplier: 1.8})`
  color: ${({theme}) => theme.ink};
  font-size: ${TYPE.body}px;
`;

export const Detail = styled(Body)`
  color: ${({theme}) => theme.faintInk};
  font-size: ${TYPE.detail}px;
`;

export const Heading = styled(Body).attrs({maxFontSizeMultiplier: 1.3})`
  font-size: ${TYPE.heading}px;
  font-weight: 500;
`;

export const Title = styled(Heading)`
  font-size: ${TYPE.title}px;
  font-weight: 400;
`;

/** What an empty list says. */
export const Sentence = styled(Body)`
  font-size: ${TYPE.heading}px;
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
