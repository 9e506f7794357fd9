/** Fakes the clock and timeouts only, because response bodies need the rest. */
export function installFakeClock() {
  jest.useFakeTimers({
    now: new Date('2027-01-10T09:00:00.000Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

export function advanceClockByDays(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * 24 * 60 * 60 * 1000);
}
