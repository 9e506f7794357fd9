import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useScreenStore } from '../../hooks/useScreenStore';
import { LinkDeviceStore } from '../../stores/sync/LinkDeviceStore';
import { EnterCodePanel } from './components/EnterCodePanel';
import { LinkedDeviceList } from './components/LinkedDeviceList';
import { ShowCodePanel } from './components/ShowCodePanel';

const MODES = [
  { value: 'show', label: 'Show a code' },
  { value: 'enter', label: 'Enter a code' },
] as const;

export const LinkDeviceScreen = observer(
  function LinkDeviceScreen(): JSX.Element {
    const store = useScreenStore((stores) => new LinkDeviceStore(stores));
    const [mode, setMode] = useState<'show' | 'enter'>('show');
    useEffect(() => store.start(), [store]);

    return (
      <ScreenLayout header={<HeaderBar title="Link another device" />}>
        <AppText tone="textMuted">
          Show a code on the device that has your records, and enter it on the
          other one. Linked devices share every profile.
        </AppText>
        <SegmentedControl
          label="How to link"
          segments={MODES}
          selectedValue={mode}
          onSelect={setMode}
        />
        {mode === 'show' ? (
          <ShowCodePanel store={store} />
        ) : (
          <EnterCodePanel store={store} />
        )}
        <LinkedDeviceList store={store} />
      </ScreenLayout>
    );
  },
);
