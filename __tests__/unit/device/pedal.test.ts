function phone(os: 'android' | 'ios') {
  jest.resetModules();
  const native = {claim: jest.fn(), onKey: jest.fn(), onDisconnect: jest.fn()};
  jest.doMock('react-native', () => ({
    Platform: {OS: os},
    TurboModuleRegistry: {getEnforcing: () => native},
  }));
  const {pedal} = require('../../../device/pedal');
  const listener = {onKey: jest.fn(), onDisconnect: jest.fn()};
  pedal.start(listener);
  return {
    pedal,
    listener,
    claimed: () => native.claim.mock.lastCall[0],
    send: (code: number, repeat = false) => native.onKey.mock.lastCall[0]({code, repeat}),
    disconnect: () => native.onDisconnect.mock.lastCall[0](),
  };
}

/** From the KeyEvent reference and the USB HID usage tables: the ends of each run of keys. */
const CODES = {
  ArrowDown: {android: 20, ios: 0x51},
  PageUp: {android: 92, ios: 0x4b},
  Space: {android: 62, ios: 0x2c},
  KeyZ: {android: 54, ios: 0x1d},
  Digit9: {android: 16, ios: 0x26},
  Numpad9: {android: 153, ios: 0x61},
  F12: {android: 142, ios: 0x45},
  Backslash: {android: 73, ios: 0x31},
};

/** Volume, mute, power, Tab, Escape and Shift; and Android's Home, Back, Menu and Play. */
const SYSTEM_KEYS = {
  android: [24, 25, 164, 26, 61, 111, 59, 3, 4, 82, 85],
  ios: [0x80, 0x81, 0x7f, 0x66, 0x2b, 0x29, 0xe1],
};

describe.each(['android', 'ios'] as const)('on %s', os => {
  test.each(Object.entries(CODES))('%s is claimed and reported by name', (name, codes) => {
    const {pedal, listener, claimed, send} = phone(os);
    pedal.claim([name, 'NoSuchKey']);
    expect(claimed()).toEqual([codes[os]]);
    send(codes[os]);
    send(codes[os], true);
    expect(listener.onKey.mock.calls).toEqual([
      [name, false],
      [name, true],
    ]);
  });

  test('claiming all takes each code once, and no system key', () => {
    const {pedal, claimed} = phone(os);
    pedal.claim('all');
    expect(claimed()).toEqual(expect.arrayContaining(Object.values(CODES).map(key => key[os])));
    expect(new Set(claimed()).size).toBe(claimed().length);
    expect(claimed().filter(code => SYSTEM_KEYS[os].includes(code))).toEqual([]);
  });

  test('a press that arrives after its claim ended is dropped', () => {
    const {pedal, listener, send} = phone(os);
    pedal.claim(['Space']);
    pedal.claim([]);
    send(CODES.Space[os]);
    expect(listener.onKey).not.toHaveBeenCalled();
  });

  test('a disconnect is passed on', () => {
    const {listener, disconnect} = phone(os);
    disconnect();
    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });
});
