export interface PedalKey {
  /** The browser's `KeyboardEvent.code`. */
  name: string;
  /** A `KeyEvent.KEYCODE_` value. */
  android: number;
  /** A USB HID keyboard usage. */
  ios: number;
}

/** Keys that both systems number consecutively. */
function run(names: string[], android: number, ios: number): PedalKey[] {
  return names.map((name, index) => ({name, android: android + index, ios: ios + index}));
}

function family(prefix: string, endings: string): string[] {
  return endings.split('').map(ending => prefix + ending);
}

/** All that can be claimed. Tab, Escape, modifiers, volume and media keys stay the system's. */
const PEDAL_KEYS: PedalKey[] = [
  {name: 'ArrowUp', android: 19, ios: 82},
  {name: 'ArrowDown', android: 20, ios: 81},
  {name: 'ArrowLeft', android: 21, ios: 80},
  {name: 'ArrowRight', android: 22, ios: 79},
  {name: 'PageUp', android: 92, ios: 75},
  {name: 'PageDown', android: 93, ios: 78},
  {name: 'Home', android: 122, ios: 74},
  {name: 'End', android: 123, ios: 77},
  {name: 'Insert', android: 124, ios: 73},
  {name: 'Delete', android: 112, ios: 76},
  {name: 'Backspace', android: 67, ios: 42},
  {name: 'Space', android: 62, ios: 44},
  {name: 'Enter', android: 66, ios: 40},
  {name: 'NumpadEnter', android: 160, ios: 88},
  {name: 'Numpad0', android: 144, ios: 98},
  {name: 'Digit0', android: 7, ios: 39},
  {name: 'Backquote', android: 68, ios: 53},
  {name: 'Slash', android: 76, ios: 56},
  ...run(['Comma', 'Period'], 55, 54),
  ...run(['Semicolon', 'Quote'], 74, 51),
  ...run(['Minus', 'Equal', 'BracketLeft', 'BracketRight', 'Backslash'], 69, 45),
  ...run(family('Key', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'), 29, 4),
  ...run(family('Digit', '123456789'), 8, 30),
  ...run(family('Numpad', '123456789'), 145, 89),
  ...run([...family('F', '123456789'), 'F10', 'F11', 'F12'], 131, 58),
];

export function claimableKeys(names: readonly string[] | 'all'): PedalKey[] {
  return PEDAL_KEYS.filter(key => names === 'all' || names.includes(key.name));
}
