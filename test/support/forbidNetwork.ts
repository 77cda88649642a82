import net from 'node:net';

const attemptedCalls: string[] = [];

function createForbiddenCall(name: string) {
  return function refuseCall(): never {
    attemptedCalls.push(name);
    throw new Error(`${name} was called; the app must not use the network.`);
  };
}

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  Object.defineProperty(globalThis, name, { value: createForbiddenCall(name), configurable: true });
}

let connectSpy: jest.SpyInstance;

beforeEach(() => {
  connectSpy = jest
    .spyOn(net.Socket.prototype, 'connect')
    .mockImplementation(createForbiddenCall('Socket.connect'));
});

// Also fails a test whose code caught the error.
afterEach(() => {
  connectSpy.mockRestore();
  expect(attemptedCalls.splice(0)).toEqual([]);
});
