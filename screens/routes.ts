export type Routes = {
  Practice: undefined;
  Fretboard: undefined;
  Player: undefined;
  Effects: undefined;
  Library: undefined;
  ScalePicker: undefined;
};
