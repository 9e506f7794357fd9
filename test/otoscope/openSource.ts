import { StartRequestHistory } from '../../src/otoscope/StartRequestHistory';
import { WifiFrameSource } from '../../src/otoscope/WifiFrameSource';
import { createFakeOtoscope } from '../fakes/createFakeOtoscope';
import { advanceTime } from '../support/advanceTime';

export function openSource(
  fake = createFakeOtoscope(),
  startHistory = new StartRequestHistory(),
) {
  const source = new WifiFrameSource({
    wifiNetwork: fake.wifiNetwork,
    startHistory,
  });
  const received = [];
  source.events.on('frame', (frame) => received.push(frame));
  return { ...fake, source, received, startHistory };
}

export async function openStreamingSource(options?) {
  const context = openSource(createFakeOtoscope(options));
  await advanceTime(100);
  return context;
}
