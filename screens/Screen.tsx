import {useIsFocused, useRoute} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Button} from '../controls/Button';
import {ignoreSecondTap} from '../controls/TapGuard';
import {Toast} from '../controls/Toast';
import {Detail, Ground, Heading, Panel, Row, TARGET, Title} from '../Primitives';
import {toastDismissed} from '../slices/toast';
import {useAppDispatch, useAppSelector, useIsLandscape, useRoutes} from './hooks';
import {NECK_SCREENS} from './routes';

/**
 * In every screen rather than over the stack, where an iOS modal would cover it. It hides no button:
 * a list makes room for it at its foot, and the neck, which must hold still, goes under it.
 */
function Toasts(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const isOverNeck = NECK_SCREENS.includes(useRoute().name);
  const landscape = useIsLandscape();
  // At the foot of a list it may appear under the finger.
  useEffect(() => void (toast && !isOverNeck && ignoreSecondTap()), [toast, isOverNeck]);
  const dismiss = useCallback(() => void dispatch(toastDismissed()), [dispatch]);
  function undo(): void {
    dismiss();
    toast?.undo?.forEach(action => dispatch(action));
  }
  return useIsFocused() && toast ? (
    <View
      style={[styles.toast, isOverNeck && [styles.overNeck, landscape && styles.besideControls]]}
    >
      <Toast toast={toast} onDismiss={dismiss} onUndo={toast.undo && undo} />
    </View>
  ) : null;
}

const Frame = styled(SafeAreaView)`
  background-color: ${({theme}) => theme.panel};
  flex: 1;
`;

interface ScreenProps {
  /** The panel of controls at the top. */
  top: ReactNode;
  bottom?: ReactNode;
  children: ReactNode;
}

export function Screen({top, bottom, children}: ScreenProps): ReactElement {
  return (
    <Frame>
      <Panel>{top}</Panel>
      <Ground>
        <Ground>{children}</Ground>
        <Toasts />
      </Ground>
      {bottom}
    </Frame>
  );
}

const Names = styled.View`
  flex: 1;
`;

interface TitleBarProps {
  title: string;
  /** A second line. */
  detail?: string;
  children?: ReactNode;
}

/** A way back, the screen's name, and one action or room for one. */
export function TitleBar({title, detail, children}: TitleBarProps): ReactElement {
  const Name = detail === undefined ? Title : Heading;
  const routes = useRoutes();
  return (
    <Row>
      <Button
        label="Back"
        icon="arrow-left"
        onPress={() => routes.canGoBack() && routes.goBack()}
      />
      <Names>
        <Name role="heading" numberOfLines={1} style={styles.centred}>
          {title}
        </Name>
        {detail !== undefined && (
          <Detail numberOfLines={1} style={styles.centred}>
            {detail}
          </Detail>
        )}
      </Names>
      {children ?? <View style={styles.noAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
  noAction: {width: TARGET},
  toast: {alignSelf: 'center', maxWidth: 480, width: '100%'},
  overNeck: {position: 'absolute', top: 0},
  besideControls: {left: 0, width: '50%'},
});
