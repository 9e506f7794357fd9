import { render, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import type { TestServices } from '../fakes/createTestServices';

/** Renders the whole app and waits for its first screen. */
export async function renderApp(services: TestServices) {
  render(<App services={services} />);
  await waitFor(() =>
    expect(services.systemControls.isSplashScreenHidden).toBe(true),
  );
}
