import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from 'styled-components/native';
import {GAP, TARGET} from '../Primitives';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {ignoreSecondTap} from './TapGuard';

export interface RowAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** The actions stay uncovered, to be tapped again. */
  repeats?: boolean;
  onPress(): void;
}

interface SwipeRowProps {
  /** Names the row in its actions' labels. */
  name: string;
  actions: RowAction[];
  onPress(): void;
  children: ReactNode;
}

const ACTION_WIDTH = 56;

/** A row that a swipe to the left, or a tap on its dots, draws back from its actions. */
export function SwipeRow({name, actions, onPress, children}: SwipeRowProps): ReactElement {
  const theme = useTheme();
  const full = actions.length * (ACTION_WIDTH + GAP);
  const [width] = useState(() => new Animated.Value(0));
  const [open, setOpen] = useState(false);
  const [dragging, setDragging] = useState(false);
  // A browser follows a swipe with a click.
  const swiped = useRef(false);

  function settle(opened: boolean): void {
    ignoreSecondTap();
    setOpen(opened);
    setDragging(false);
    width.setValue(opened ? full : 0);
  }
  const widthAt = (dx: number): number => Math.max(0, Math.min(full, (open ? full : 0) - dx));
  const pan = usePanGesture({
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onActivate: () => {
      swiped.current = true;
      setDragging(true);
    },
    onUpdate: ({translationX}) => width.setValue(widthAt(translationX)),
    onDeactivate: ({translationX, canceled}) => {
      settle(canceled ? open : widthAt(translationX) > full / 2);
      setTimeout(() => (swiped.current = false), 100);
    },
  });
  const pressable = ({pressed}: {pressed: boolean}): object => ({
    backgroundColor: pressed ? theme.panel : undefined,
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        <Pressable
          role="button"
          onPress={() => !swiped.current && onPress()}
          style={state => [styles.body, pressable(state)]}
        >
          {children}
        </Pressable>
        <Pressable
          role="button"
          aria-label={`Actions for ${name}`}
          aria-expanded={open}
          onPress={() => !swiped.current && settle(!open)}
          style={state => [styles.dots, pressable(state)]}
        >
          <Icon name={open ? 'chevron-right' : 'dots-vertical'} />
        </Pressable>
        {(open || dragging) && (
          <Animated.View style={[styles.actions, {width}]}>
            {actions.map(({onPress: act, repeats, ...action}) => (
              <Button
                key={action.label}
                {...action}
                style={styles.action}
                onPress={() => {
                  settle(repeats ?? false);
                  act();
                }}
              />
            ))}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexGrow: 1, flexShrink: 1},
  body: {flex: 1, padding: 10},
  dots: {alignItems: 'center', justifyContent: 'center', width: TARGET},
  action: {width: ACTION_WIDTH},
  actions: {alignItems: 'center', flexDirection: 'row', gap: GAP, overflow: 'hidden'},
});
