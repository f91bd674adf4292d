/** The adapter over NetInfo's real JavaScript, with its native module faked. */
async function onNetwork(isConnected: boolean | null) {
  jest.resetModules();
  let state = {isConnected};
  let emit;
  global.fetch = jest.fn(() => new Promise(() => {}));
  jest.doMock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
    configure: () => {},
    getCurrentState: async () => state,
    eventEmitter: {addListener: (_name, listener) => (emit = listener)},
  }));
  const {connectivity} = require('../../../device/connectivity');
  const cameBack = jest.fn();
  connectivity.onOnline(cameBack);
  await connectivity.isOnline();
  return {
    connectivity,
    cameBack,
    change: (now: boolean | null) => emit((state = {isConnected: now})),
    changeUnannounced: (now: boolean) => (state = {isConnected: now}),
  };
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('connected being %s means online is %s, and no server is asked', async (connected, online) => {
  const {connectivity} = await onNetwork(connected);
  expect(await connectivity.isOnline()).toBe(online);
  expect(fetch).not.toHaveBeenCalled();
});

test('only a return of the network is reported', async () => {
  const {cameBack, change} = await onNetwork(true);
  [true, null, true, false].forEach(change);
  expect(cameBack).not.toHaveBeenCalled();
  [null, true, true, false, true].forEach(change);
  expect(cameBack).toHaveBeenCalledTimes(2);
});

test('a change made while the app was in the background is seen', async () => {
  const {connectivity, changeUnannounced} = await onNetwork(true);
  changeUnannounced(false);
  expect(await connectivity.isOnline()).toBe(false);
});
