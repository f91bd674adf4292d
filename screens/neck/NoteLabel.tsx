import {memo, type ReactElement} from 'react';
import {Text} from 'react-native';
import type {NoteStyles} from './noteStyles';

interface NoteLabelProps {
  text: string;
  styles: NoteStyles;
  /** In a ring with no note under it. */
  bare?: boolean;
}

export const NoteLabel = memo(function NoteLabelView({
  text,
  styles,
  bare,
}: NoteLabelProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[text.length > 1 ? styles.letters : styles.letter, bare && styles.bareInk]}
    >
      {text}
    </Text>
  );
});
