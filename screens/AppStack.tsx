import {
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTheme} from 'styled-components/native';
import {keepAwake} from '../device/keepAwake';
import {hideSplash} from '../device/splash';
import {Effects} from './Effects';
import {Fretboard} from './Fretboard';
import {Library} from './Library';
import {Player} from './Player';
import {Practice} from './Practice';
import type {Routes} from './routes';
import {ScalePicker} from './ScalePicker';

const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();

// Read from a music stand, with both hands on the bass.
const AWAKE: readonly (string | undefined)[] = ['Practice', 'Fretboard', 'Player'];

function onRouteChange(): void {
  keepAwake(AWAKE.includes(navigation.getCurrentRoute()?.name));
}

export function AppStack(): ReactElement {
  const {ground} = useTheme();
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
      {/* iOS 26 would otherwise take a drag on a slider or the neck for a swipe back. */}
      <Stack.Navigator screenOptions={{headerShown: false, fullScreenGestureEnabled: false}}>
        <Stack.Screen name="Practice" component={Practice} />
        <Stack.Screen name="Fretboard" component={Fretboard} />
        <Stack.Screen name="Player" component={Player} />
        <Stack.Screen name="Effects" component={Effects} />
        <Stack.Screen name="Library" component={Library} />
        <Stack.Group screenOptions={{presentation: 'modal'}}>
          <Stack.Screen name="ScalePicker" component={ScalePicker} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
