import { STANDARD_PORTS } from '../../dev/simulator/loopback';
import { decodeRequest, detectStartForm } from '../../dev/simulator/wireFormat';
import { DISCONNECT_TIMEOUT_MS } from '../../src/otoscope/WifiFrameSource';
import { createFakeOtoscope } from '../fakes/createFakeOtoscope';
import { advanceTime } from '../support/advanceTime';
import { openSource, openStreamingSource } from './openSource';
import { buildDatagrams, buildFrameBytes } from './packetBuilders';

function listStartRequests({ sentDatagrams }) {
  return sentDatagrams
    .filter(({ port }) => port === STANDARD_PORTS.videoPort)
    .map(({ bytes, sentAtMs }) => ({
      form: detectStartForm(decodeRequest(bytes)),
      sentAtMs,
    }));
}

const listStartForms = (fake) =>
  listStartRequests(fake).map(({ form }) => form);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('starting', () => {
  it('emits the first frame after two round trips and a frame interval', async () => {
    const { received, frames } = openSource(
      createFakeOtoscope({
        roundTripMs: 30,
        settings: { framesPerSecond: 20 },
      }),
    );

    await advanceTime(2 * 30 + 50);

    expect(received).toEqual([
      { jpeg: frames[0], receivedAtMs: Date.now(), uprightDegrees: 0 },
    ]);
  });

  it('sends no start request before an identity reply', async () => {
    const context = openSource(
      createFakeOtoscope({ settings: { isPoweredOn: false } }),
    );

    await advanceTime(10_000);

    expect(listStartForms(context)).toEqual([]);
  });

  it('cycles through the start forms until one works', async () => {
    const context = openSource(
      createFakeOtoscope({ settings: { firmware: 'HKV48B' } }),
    );

    await advanceTime(8000);

    expect(listStartForms(context)).toEqual(['A', 'B', 'C']);
    expect(context.source.state.status).toBe('streaming');
  });

  it('starts with the form that worked last time', async () => {
    const first = openSource(
      createFakeOtoscope({ settings: { firmware: 'HFNVB10B' } }),
    );
    await advanceTime(3000);
    first.source.close();

    const second = openSource(
      createFakeOtoscope({ settings: { firmware: 'HFNVB10B' } }),
      first.startHistory,
    );
    await advanceTime(3000);

    expect(listStartForms(second)).toEqual(['B']);
  });

  it('keeps the working form through a stall', async () => {
    const context = await openStreamingSource();
    context.otoscope.configure({ isStalled: true });

    await advanceTime(2500);

    expect(listStartForms(context)).toEqual(['A', 'A', 'A']);
  });

  it('leaves 800 ms between start requests however often it is retried', async () => {
    const context = openSource(
      createFakeOtoscope({ settings: { hasPicture: false } }),
    );

    for (let retryCount = 0; retryCount < 30; retryCount++) {
      await advanceTime(100);
      context.source.retry();
    }

    const times = listStartRequests(context).map(({ sentAtMs }) => sentAtMs);
    const intervals = times.slice(1).map((time, index) => time - times[index]);
    expect(intervals.length).toBeGreaterThan(1);
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(800);
  });

  it('streams when the status port cannot be bound', async () => {
    const fake = createFakeOtoscope();
    await fake.wifiNetwork.openUdpSocket({
      localPort: STANDARD_PORTS.statusPort,
      onDatagrams() {},
    });

    const { source } = openSource(fake);
    await advanceTime(100);

    expect(source.state.status).toBe('streaming');
  });

  it('ignores video from another address', async () => {
    const { received, deliverDatagrams, listOpenPorts } =
      await openStreamingSource({ settings: { hasPicture: false } });

    listOpenPorts().forEach((port) =>
      deliverDatagrams(buildDatagrams(buildFrameBytes()), port, 'another-host'),
    );

    expect(received).toEqual([]);
  });
});

describe('losing the stream', () => {
  it.each([
    [499, 'streaming'],
    [500, 'paused'],
    [DISCONNECT_TIMEOUT_MS - 1, 'paused'],
    [3000, 'disconnected'],
  ])('%i ms after the last frame it is %s', async (elapsedMs, status) => {
    const { source, otoscope, received } = await openStreamingSource();
    otoscope.configure({ isPoweredOn: false });

    await advanceTime(received.at(-1).receivedAtMs + elapsedMs - Date.now());

    expect(source.state.status).toBe(status);
  });

  it('reconnects after a power cycle and restores the light setting', async () => {
    const { source, otoscope } = await openStreamingSource();
    otoscope.configure({ isPoweredOn: false });
    await advanceTime(20_000);

    otoscope.configure({ isPoweredOn: true });
    await advanceTime(300);

    expect(source.state.status).toBe('streaming');
    expect(otoscope.isLightOn).toBe(true);
  });

  it('reconnects to an otoscope that needs another start form', async () => {
    const { source, otoscope } = await openStreamingSource();

    otoscope.configure({ firmware: 'HKV48B' });
    await advanceTime(7000);

    expect(source.state).toMatchObject({
      status: 'streaming',
      identity: { firmware: 'HKV48B' },
    });
  });

  it('connects as soon as Wi-Fi becomes available', async () => {
    const { source, wifiNetwork } = openSource(
      createFakeOtoscope({ switches: { network: 'none' } }),
    );
    await advanceTime(3000);
    expect(source.state.status).toBe('disconnected');

    wifiNetwork.configure({ network: 'otoscope' });
    await advanceTime(100);

    expect(source.state.status).toBe('streaming');
  });

  it('closes its sockets when the network is lost', async () => {
    const { wifiNetwork } = await openStreamingSource();

    wifiNetwork.configure({ network: 'none' });
    await advanceTime(3000);

    expect(wifiNetwork.openSocketCount).toBe(0);
  });
});

describe('closing', () => {
  it.each([
    ['while it opens', () => {}],
    ['while it streams', () => advanceTime(500)],
    [
      'from a frame listener',
      (source) =>
        source.events.on('frame', () => source.close()) && advanceTime(500),
    ],
  ])('releases every socket and timer %s', async (_name, arrange) => {
    const { source, wifiNetwork } = openSource();
    await arrange(source);

    source.close();
    await advanceTime(1);

    expect(wifiNetwork.openSocketCount).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('stays closed after a retry or a network change', async () => {
    const { source, wifiNetwork } = openSource();
    source.close();

    source.retry();
    wifiNetwork.configure({ network: 'home' });
    await advanceTime(100);

    expect(wifiNetwork.openSocketCount).toBe(0);
  });
});
