import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import styled from 'styled-components/native';
import {Body, Detail, GAP, Row} from '../Primitives';
import {Button} from './Button';
import {useVanishingGuard} from './TapGuard';

/** Time to put the bass down and reach the screen. */
const UNDO_MS = 8000;

/** Each screen draws the toast anew, and a change of screen must not start its time again. */
const msSeen = new WeakMap<object, number>();

const Card = styled(Row)<{$isError?: boolean}>`
  background-color: ${({theme}) => theme.panel};
  border: 2px solid ${({theme, $isError}) => ($isError ? theme.danger : theme.attention)};
  border-radius: 4px;
  margin: ${GAP}px;
`;

const Message = styled.Pressable`
  flex: 1;
  padding: 12px;
`;

const Undo = styled(Button)`
  margin: ${GAP}px;
`;

interface ToastProps {
  toast: {text: string; detail?: string; isError?: boolean};
  onDismiss(): void;
  onUndo?(): void;
}

export function Toast({toast, onDismiss, onUndo}: ToastProps): ReactElement {
  const {text, detail = '', isError} = toast;
  const showMs = 2000 + 45 * (text.length + detail.length) + (onUndo ? UNDO_MS : 0);
  const notePress = useVanishingGuard();
  useEffect(() => {
    const seen = msSeen.get(toast);
    if (seen === undefined) {
      AccessibilityInfo.announceForAccessibility(`${text}. ${detail}`);
    }
    const fromMs = Date.now() - (seen ?? 0);
    const timer = setTimeout(onDismiss, showMs - (seen ?? 0));
    return () => {
      clearTimeout(timer);
      msSeen.set(toast, Date.now() - fromMs);
    };
  }, [toast, text, detail, showMs, onDismiss]);
  return (
    <Card role="alert" $isError={isError}>
      <Message
        role="button"
        accessibilityHint="Dismisses the message"
        onPress={() => {
          notePress();
          onDismiss();
        }}
      >
        <Body>{text}</Body>
        {detail !== '' && <Detail numberOfLines={12}>{detail}</Detail>}
      </Message>
      {onUndo && <Undo label="Undo" text="Undo" onPress={onUndo} />}
    </Card>
  );
}
