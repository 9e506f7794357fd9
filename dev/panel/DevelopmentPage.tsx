import { useRef, useState } from 'react';
import { getAppPath } from '../app/launchOptions';
import { DEFAULT_SIMULATOR_SETTINGS } from '../simulator/simulatorSettings';
import { Section, SelectField } from './fields';
import { PhoneFrame } from './PhoneFrame';
import { SCREEN_SIZES } from './screenSizes';
import { StandInPanel } from './StandInPanel';
import { usePreviewSnapshot } from './usePreviewSnapshot';
import type { ResetOptions } from '../app/launchOptions';
import type { JSX } from 'react';

type SizeName = keyof typeof SCREEN_SIZES;

const LAUNCH_OPTIONS = {
  relayUrl: import.meta.env.RELAY_URL,
  syncServerIndex: 0,
};

const RESETS: Record<string, ResetOptions> = {
  'Demo data': { data: 'demo', settings: { subscription: 'active' } },
  '2,000 photos': { data: 'onboarded', mediaCount: 2000 },
  'First run': { data: 'fresh' },
};

/** The app in a phone frame, beside the controls of its stand-ins. */
export function DevelopmentPage(): JSX.Element {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sizeName, setSizeName] = useState<SizeName>('phone');
  const snapshot = usePreviewSnapshot(frameRef);

  function launchApp(reset?: ResetOptions): void {
    const path = getAppPath({ ...LAUNCH_OPTIONS, reset });
    frameRef.current?.contentWindow?.location.replace(path);
  }

  async function resetApp(reset: ResetOptions): Promise<void> {
    const preview = frameRef.current?.contentWindow?.preview;
    await preview?.relayClient.configureSimulator(DEFAULT_SIMULATOR_SETTINGS);
    launchApp(reset);
  }

  return (
    <>
      <PhoneFrame
        ref={frameRef}
        src={getAppPath(LAUNCH_OPTIONS)}
        {...SCREEN_SIZES[sizeName]}
      />
      <aside>
        <h1>
          Otolog preview{' '}
          <small role="status">{!snapshot?.isRunning && 'Starting…'}</small>
        </h1>
        <Section title="App" isOpen>
          <SelectField
            label="Screen"
            value={sizeName}
            options={Object.keys(SCREEN_SIZES) as SizeName[]}
            onChange={setSizeName}
          />
          <button onClick={() => launchApp()}>Restart the app</button>
          <p>Erase data and switches, and start with:</p>
          {Object.entries(RESETS).map(([label, reset]) => (
            <button key={label} onClick={() => resetApp(reset)}>
              {label}
            </button>
          ))}
        </Section>
        {snapshot && <StandInPanel {...snapshot} />}
      </aside>
    </>
  );
}
