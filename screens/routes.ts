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
  Analysis: {firstLoad?: true; correct?: 'tempo'} | undefined;
};

/** The screens that show the neck. They are read from a music stand, with both hands on the bass. */
export const NECK_SCREENS: readonly (string | undefined)[] = ['Practice', 'Fretboard', 'Player'];

export const navigation = createNavigationContainerRef<Routes>();
