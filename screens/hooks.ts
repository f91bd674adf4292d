import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import type {Deck} from '../audio/contract';
import type {Dispatch} from '../flows/flow';
import type {State} from '../slices/root';
import type {Routes} from './routes';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
export const useRoutes = useNavigation<NativeStackNavigationProp<Routes>>;

/** What screens read from the deck directly, so that only the playhead and meters redraw. */
export type Readouts = Pick<Deck, 'positionMs' | 'samples' | 'openMeters'>;

export const ReadoutsContext = createContext<Readouts | null>(null);

export function useReadouts(): Readouts {
  const readouts = useContext(ReadoutsContext);
  if (!readouts) {
    throw new Error('ReadoutsContext has no provider');
  }
  return readouts;
}

export function useIsLandscape(): boolean {
  const {width, height} = useWindowDimensions();
  return width > height;
}
