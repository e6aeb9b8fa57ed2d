// socket.io-client runs unmocked, over a transport whose packets the test supplies.
import { connectLiveUpdates } from './liveUpdates';

const ACCEPT_PACKET = '0{"sid":"1"}';
const REFUSE_PACKET = '4{"message":"Connection rejected by server"}';
const DISCONNECT_PACKET = '1';

const mockTransports = [];

jest.mock('engine.io-client', () => ({
  ...jest.requireActual('engine.io-client'),
  Socket: function () {
    const transport = new (require('node:events').EventEmitter)();
    mockTransports.push(transport);
    return Object.assign(transport, { write: jest.fn(), close: jest.fn() });
  },
}));

async function connect(serverPackets: string[]) {
  const disconnect = connectLiveUpdates('https://api.example.com', 'token');
  mockTransports[0].emit('open');
  for (const packet of serverPackets) {
    mockTransports[0].emit('data', packet);
    await jest.advanceTimersByTimeAsync(0);
  }
  return disconnect;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockTransports.length = 0;
});
afterEach(() => jest.useRealTimers());

test.each([
  ['refuses the handshake', [REFUSE_PACKET]],
  ['leaves the handshake unanswered', []],
  ['disconnects the socket', [ACCEPT_PACKET, DISCONNECT_PACKET]],
])('the socket sends its token again after the server %s', async (_, serverPackets) => {
  await connect(serverPackets);

  await jest.advanceTimersByTimeAsync(15_000);
  mockTransports[1].emit('open');

  expect(mockTransports[1].write.mock.calls[0][0]).toBe('0{"token":"token"}');
});

test('an accepted connection stays open', async () => {
  await connect([ACCEPT_PACKET]);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(mockTransports).toHaveLength(1);
});

test('a socket that the app has disconnected does not reconnect', async () => {
  const disconnect = await connect([REFUSE_PACKET]);

  disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(mockTransports).toHaveLength(1);
});
