import { MemoryStorage } from '../../../dev/fakes/memoryStorage';
import { ServerClock } from './serverClock';

test.each([
  ['takes the offset at the middle of the round trip', 61_100, 1_200, 60_000],
  ['ignores an offset that latency explains', 1_190, 1_200, 0],
  ['ignores a slow round trip', 61_100, 20_000, 0],
])('%s', (_name, serverTimeMs, receivedAtMs, expectedOffsetMs) => {
  const clock = new ServerClock(new MemoryStorage());

  clock.recordSample(serverTimeMs, 1_000, receivedAtMs);

  expect(clock.toServerTime(0).getTime()).toBe(expectedOffsetMs);
});

test('keeps the offset across a restart', async () => {
  const storage = new MemoryStorage();
  new ServerClock(storage).recordSample(61_000, 1_000, 1_000);
  const clock = new ServerClock(storage);

  await clock.restore();

  expect(clock.toServerTime(0).getTime()).toBe(60_000);
});
