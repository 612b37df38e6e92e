function loadModules() {
  jest.resetModules();
  return {
    NetInfo: require('@react-native-community/netinfo'),
    ...require('./connectivity'),
  };
}

test('disables the reachability probe before any subscription', () => {
  const {NetInfo} = loadModules();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const {NetInfo, connectivity} = loadModules();
  const listener = jest.fn();
  connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });
  expect(listener).toHaveBeenCalledWith(expected);
});
