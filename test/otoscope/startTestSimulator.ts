import { startSimulator } from '../../dev/simulator/startSimulator';

const simulators = [];

afterEach(() =>
  Promise.all(simulators.splice(0).map((simulator) => simulator.close())),
);

/** Starts a simulator on ephemeral loopback ports; it closes after the test. */
export async function startTestSimulator(settings?) {
  const simulator = await startSimulator({ settings });
  simulators.push(simulator);
  return simulator;
}
