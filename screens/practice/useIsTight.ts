import {useWindowDimensions} from 'react-native';

/** The smallest phones, either way up. */
export function useIsTight(): boolean {
  const {width, height} = useWindowDimensions();
  return width < (width > height ? 720 : 360);
}
