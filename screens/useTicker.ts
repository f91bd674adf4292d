import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** This screen is on top and the app is in view. */
export function useIsVisible(): boolean {
  const inView = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  return useIsFocused() && inView;
}

/** Redraws the calling component every so often, while `running`. */
export function useTicker(running: boolean, everyMs: number): void {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = running ? setInterval(() => setTicks(ticks => ticks + 1), everyMs) : undefined;
    return () => clearInterval(timer);
  }, [running, everyMs]);
}
