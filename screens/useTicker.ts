import {useNavigationState, useRoute} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The app is in view, and this screen is on top or shows through the Analysis sheet. */
export function useIsVisible(): boolean {
  const inView = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  const {key} = useRoute();
  const inFront = useNavigationState(
    ({routes}) => routes.filter(route => route.name !== 'Analysis').pop()?.key === key,
  );
  return inFront && inView;
}

/** Redraws the calling component every so often, while `running`. */
export function useTicker(running: boolean, everyMs: number): void {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = running ? setInterval(() => setTicks(ticks => ticks + 1), everyMs) : undefined;
    return () => clearInterval(timer);
  }, [running, everyMs]);
}
