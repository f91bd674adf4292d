import {createNavigationContainerRef} from '@react-navigation/native';

export type Routes = {
  Practice: undefined;
  Fretboard: undefined;
  Player: undefined;
  Effects: undefined;
  Library: undefined;
  PlaylistDetail: {slot: number};
  Settings: undefined;
  ScalePicker: undefined;
  AddToPlaylist: {songId: string};
  Analysis: {firstLoad: true} | undefined;
};

export const navigation = createNavigationContainerRef<Routes>();
