import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { coalesceDeviceEvents } from '../../src/plugins/events/coalescing.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function publishEnvelopes(topic, companyIds) {
  const deliver = vi.fn();
  const handleEnvelope = coalesceDeviceEvents(deliver);
  for (const companyId of companyIds)
    handleEnvelope({ event: { topic }, audiences: [`company:${companyId}:dispatch`] });
  return deliver;
}

it('delivers a burst of position events at its start and once after two seconds', () => {
  const deliver = publishEnvelopes('positions', ['a', 'a', 'a', 'a']);
  vi.advanceTimersByTime(1_999);
  expect(deliver).toHaveBeenCalledTimes(1);
  vi.runAllTimers();
  expect(deliver).toHaveBeenCalledTimes(2);
});

it('coalesces each company separately', () => {
  expect(publishEnvelopes('positions', ['a', 'b'])).toHaveBeenCalledTimes(2);
});

it('delays no other topic', () => {
  expect(publishEnvelopes('trips', ['a', 'a'])).toHaveBeenCalledTimes(2);
});
