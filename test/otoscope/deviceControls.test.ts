import { advanceTime } from '../support/advanceTime';
import { openStreamingSource } from './openSource';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('switches the light off and reports the confirmed state', async () => {
  const { source, otoscope } = await openStreamingSource();
  expect(otoscope.isLightOn).toBe(true);

  source.setLight(false);
  await advanceTime(10);

  expect([otoscope.isLightOn, source.state.isLightOn]).toEqual([false, false]);
});

it('polls the battery every 10 s', async () => {
  const { source, otoscope } = await openStreamingSource();
  otoscope.configure({ batteryPercent: 19 });

  await advanceTime(10_000);

  expect(source.state.identity.batteryPercent).toBe(19);
});

it('reports each button press across the counter wraparound', async () => {
  const { source, otoscope } = await openStreamingSource();
  const onPress = jest.fn();
  source.events.on('buttonPress', onPress);

  for (let pressCount = 0; pressCount < 17; pressCount++) {
    otoscope.pressButton();
    await advanceTime(1000);
  }

  expect(onPress).toHaveBeenCalledTimes(17);
});

it('does not mistake a restarted counter for a button press', async () => {
  const { source, otoscope } = await openStreamingSource();
  otoscope.pressButton();
  const onPress = jest.fn();
  source.events.on('buttonPress', onPress);

  otoscope.configure({ isPoweredOn: false });
  await advanceTime(1500);
  otoscope.configure({ isPoweredOn: true });
  await advanceTime(3000);

  expect(source.state.status).toBe('streaming');
  expect(onPress).not.toHaveBeenCalled();
});

it('emits no state event per frame', async () => {
  const { source } = await openStreamingSource();
  const onState = jest.fn();
  source.events.on('state', onState);

  await advanceTime(5000);

  expect(onState).not.toHaveBeenCalled();
});
