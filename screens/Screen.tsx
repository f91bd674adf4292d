import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {Button} from '../controls/Button';
import {Toast} from '../controls/Toast';
import {Detail, Ground, Heading, Panel, Row, TARGET, Title} from '../Primitives';
import {toastDismissed} from '../slices/toast';
import {useAppDispatch, useAppSelector, useRoutes} from './hooks';

/** In every screen rather than over the stack, where an iOS modal would cover it. */
function Toasts(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const dismiss = useCallback(() => void dispatch(toastDismissed()), [dispatch]);
  function undo(): void {
    dismiss();
    toast?.undo?.forEach(action => dispatch(action));
  }
  return useIsFocused() && toast ? (
    <View style={styles.toast}>
      <Toast toast={toast} onDismiss={dismiss} onUndo={toast.undo && undo} />
    </View>
  ) : null;
}

interface ScreenProps {
  /** The panel of controls at the top. */
  top: ReactNode;
  bottom?: ReactNode;
  children: ReactNode;
}

export function Screen({top, bottom, children}: ScreenProps): ReactElement {
  const {panel} = useTheme();
  return (
    <SafeAreaView style={{backgroundColor: panel, flex: 1}}>
      <Panel>{top}</Panel>
      <Ground>
        {children}
        <Toasts />
      </Ground>
      {bottom}
    </SafeAreaView>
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
      {children ?? <View style={{width: TARGET}} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
  toast: {alignSelf: 'center', maxWidth: 480, position: 'absolute', top: 0, width: '100%'},
});
