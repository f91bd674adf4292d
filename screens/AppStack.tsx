import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTheme} from 'styled-components/native';
import {ignoreSecondTap, TapGuard} from '../controls/TapGuard';
import {keepAwake} from '../device/keepAwake';
import {hideSplash} from '../device/splash';
import {pedalsLiveChanged} from '../slices/pedals';
import {AddToPlaylist} from './AddToPlaylist';
import {Analysis} from './Analysis';
import {Effects} from './Effects';
import {Fretboard} from './Fretboard';
import {useAppDispatch, useAppSelector} from './hooks';
import {Library} from './Library';
import {Player} from './Player';
import {PlaylistDetail} from './PlaylistDetail';
import {Practice} from './Practice';
import {navigation, NECK_SCREENS, type Routes} from './routes';
import {ScalePicker} from './ScalePicker';
import {Settings} from './Settings';

const Stack = createNativeStackNavigator<Routes>();

const PEDALLED = [...NECK_SCREENS, 'Effects'];

export function AppStack(): ReactElement {
  const dispatch = useAppDispatch();
  const {ground} = useTheme();
  const isDark = useAppSelector(state => state.preferences.theme === 'dark');
  function onRouteChange(): void {
    const route = navigation.getCurrentRoute()?.name;
    ignoreSecondTap();
    keepAwake(NECK_SCREENS.includes(route));
    dispatch(pedalsLiveChanged(PEDALLED.includes(route)));
  }
  return (
    <NavigationContainer
      ref={navigation}
      theme={{...DarkTheme, colors: {...DarkTheme.colors, background: ground}}}
      documentTitle={{enabled: false}}
      onStateChange={onRouteChange}
      onReady={() => {
        onRouteChange();
        hideSplash();
      }}
    >
      <TapGuard>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            // iOS 26 would otherwise take a drag on a slider or the neck for a swipe back.
            fullScreenGestureEnabled: false,
            statusBarStyle: isDark ? 'light' : 'dark',
          }}
        >
          <Stack.Screen name="Practice" component={Practice} />
          <Stack.Screen name="Fretboard" component={Fretboard} />
          <Stack.Screen name="Player" component={Player} />
          <Stack.Screen name="Effects" component={Effects} />
          <Stack.Screen name="Library" component={Library} />
          <Stack.Screen name="PlaylistDetail" component={PlaylistDetail} />
          <Stack.Screen name="Settings" component={Settings} />
          <Stack.Group screenOptions={{presentation: 'modal'}}>
            <Stack.Screen name="ScalePicker" component={ScalePicker} />
            <Stack.Screen name="AddToPlaylist" component={AddToPlaylist} />
            <Stack.Screen
              name="Analysis"
              component={Analysis}
              options={{presentation: 'transparentModal', animation: 'fade'}}
            />
          </Stack.Group>
        </Stack.Navigator>
      </TapGuard>
    </NavigationContainer>
  );
}
