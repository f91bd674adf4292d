import {type ReactElement, type ReactNode, useEffect} from 'react';
import {Modal} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Body, Heading, Row} from '../Primitives';
import {Button} from './Button';
import {ignoreSecondTap, TapGuard} from './TapGuard';

const Scrim = styled(SafeAreaView)`
  align-items: center;
  background-color: rgba(0, 0, 0, 0.45);
  flex: 1;
  justify-content: flex-end;
  padding: 6px;
`;

const Card = styled.View`
  background-color: ${({theme}) => theme.panel};
  border: 2px solid ${({theme}) => theme.accent};
  border-radius: 4px;
  flex-shrink: 1;
  max-width: 480px;
  width: 100%;
`;

const Contents = styled.ScrollView.attrs({contentContainerStyle: {gap: 12, padding: 12}})``;

/** A card at the foot of the screen, which stays in view behind it. */
export function Sheet({title, children}: {title: string; children: ReactNode}): ReactElement {
  return (
    <Scrim>
      <Card>
        <Contents>
          <Heading role="heading" numberOfLines={2}>
            {title}
          </Heading>
          {children}
        </Contents>
      </Card>
    </Scrim>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  /** The destructive answer. */
  verb: string;
  onAnswer(confirmed: boolean): void;
}

export function Confirm({title, message, verb, onAnswer}: ConfirmProps): ReactElement {
  useEffect(ignoreSecondTap, []);
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onAnswer(false)}
    >
      <TapGuard>
        <Sheet title={title}>
          <Body>{message}</Body>
          <Row>
            <Button grow label="Cancel" text="Cancel" onPress={() => onAnswer(false)} />
            <Button grow destructive label={verb} text={verb} onPress={() => onAnswer(true)} />
          </Row>
        </Sheet>
      </TapGuard>
    </Modal>
  );
}
