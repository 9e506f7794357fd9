import { useRef, useState } from 'react';
import { getAppPath } from '../app/launchOptions';
import { Section, SelectField } from './fields';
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
  'Load demo data': { data: 'demo', settings: { subscription: 'active' } },
  'Load 2,000 photos': { data: 'onboarded', mediaCount: 2000 },
  Reset: { data: 'fresh' },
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

  return (
    <>
      <iframe
        ref={frameRef}
        title="Otolog"
        src={getAppPath(LAUNCH_OPTIONS)}
        {...SCREEN_SIZES[sizeName]}
      />
      <aside>
        <h1>Otolog preview</h1>
        <Section title="App" isOpen>
          <SelectField
            label="Screen"
            value={sizeName}
            options={Object.keys(SCREEN_SIZES) as SizeName[]}
            onChange={setSizeName}
          />
          {Object.entries(RESETS).map(([label, reset]) => (
            <button key={label} onClick={() => launchApp(reset)}>
              {label}
            </button>
          ))}
          <button onClick={() => launchApp()}>Restart</button>
        </Section>
        {snapshot && <StandInPanel {...snapshot} />}
      </aside>
    </>
  );
}
