import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import styled from 'styled-components/native';
import {Body, Detail, GAP} from '../Primitives';

const Card = styled.Pressable<{$isError?: boolean}>`
  background-color: ${({theme}) => theme.panel};
  border: 2px solid ${({theme, $isError}) => ($isError ? theme.danger : theme.attention)};
  border-radius: 4px;
  margin: ${GAP}px;
  padding: 12px;
`;

interface ToastProps {
  toast: {text: string; detail?: string; isError?: boolean};
  onDismiss(): void;
}

export function Toast({toast, onDismiss}: ToastProps): ReactElement {
  const {text, detail = '', isError} = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${text}. ${detail}`);
    const readingMs = 2000 + 45 * (text.length + detail.length);
    const timer = setTimeout(onDismiss, readingMs);
    return () => clearTimeout(timer);
  }, [toast, text, detail, onDismiss]);
  return (
    <View role="alert">
      <Card
        role="button"
        accessibilityHint="Dismisses the message"
        $isError={isError}
        onPress={onDismiss}
      >
        <Body>{text}</Body>
        {detail !== '' && <Detail numberOfLines={12}>{detail}</Detail>}
      </Card>
    </View>
  );
}
