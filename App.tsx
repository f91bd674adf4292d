import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {type ReactElement, useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ThemeProvider} from 'styled-components/native';
import {openLiveDeck} from './audio/liveDeck';
import {onLeaving} from './device/appState';
import {audioSession} from './device/audioSession';
import {backupFiles} from './device/backupFiles';
import {connectivity} from './device/connectivity';
import {pedal} from './device/pedal';
import {songFiles} from './device/songFiles';
import {yieldToScreen} from './device/yieldToScreen';
import {PALETTES} from './Palette';
import {AppStack} from './screens/AppStack';
import {CrashGuard} from './screens/CrashGuard';
import {ReadoutsContext, useAppSelector} from './screens/hooks';
import {openAnalysisSheet, showPractice} from './screens/steering';
import {type RunningApp, startApp} from './Store';

// Outside the tree: Android may remount it while the music plays on.
const starting = startApp({
  openDeck: openLiveDeck,
  storage: createAsyncStorage('bass-scale-trainer'),
  songFiles,
  audioSession,
  backupFiles,
  connectivity,
  pedal,
  onLeaving,
  yieldToScreen,
  openAnalysisSheet,
  showPractice,
});

function Themed(): ReactElement {
  const theme = useAppSelector(state => state.preferences.theme);
  return (
    <ThemeProvider theme={PALETTES[theme]}>
      <CrashGuard>
        <AppStack />
      </CrashGuard>
    </ThemeProvider>
  );
}

export function App(): ReactElement {
  const [app, setApp] = useState<RunningApp>();
  useEffect(() => void starting.then(setApp), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {app && (
          <Provider store={app.store}>
            <ReadoutsContext value={app.deck}>
              <Themed />
            </ReadoutsContext>
          </Provider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
