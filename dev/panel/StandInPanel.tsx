import { FieldList, Section } from './fields';
import {
  OTOSCOPE_FAULT_FIELDS,
  OTOSCOPE_FIELDS,
  PHONE_FIELDS,
  SETTING_SECTIONS,
  WIFI_FIELDS,
} from './fieldTables';
import type { PreviewSnapshot } from './usePreviewSnapshot';
import type { JSX } from 'react';

export function StandInPanel({
  preview,
  simulatorSettings,
  isRunning,
  refresh,
}: PreviewSnapshot): JSX.Element {
  const { relayClient, services } = preview;
  const { audioRecorder, systemControls, wifiNetwork } = services;

  function bindFields<Values>(
    values: Values,
    applyChanges: (changes: Partial<Values>) => unknown,
  ): { values: Values; onChange(changes: Partial<Values>): void } {
    return {
      values,
      onChange(changes) {
        applyChanges(changes);
        void refresh();
      },
    };
  }

  const settings = bindFields(preview.settings, preview.updateSettings);
  const simulator = bindFields(simulatorSettings, (changes) =>
    relayClient.configureSimulator(changes),
  );
  const wifi = bindFields(wifiNetwork.switches, (changes) =>
    wifiNetwork.configure(changes),
  );

  return (
    <fieldset disabled={!isRunning}>
      <Section title="Otoscope" isOpen>
        <FieldList fields={OTOSCOPE_FIELDS} {...simulator} />
        <button onClick={() => relayClient.pressButton()}>
          Press the otoscope’s button
        </button>
      </Section>
      <Section title="Otoscope faults">
        <FieldList fields={OTOSCOPE_FAULT_FIELDS} {...simulator} />
      </Section>
      <Section title="Wi-Fi">
        <FieldList fields={WIFI_FIELDS} {...wifi} />
      </Section>
      <Section title="Phone">
        <FieldList fields={PHONE_FIELDS} {...settings} />
        <button onClick={() => systemControls.deliverUrl('otolog://live')}>
          Open otolog://live
        </button>
        <button onClick={() => audioRecorder.interrupt()}>
          Interrupt the microphone
        </button>
      </Section>
      {Object.entries(SETTING_SECTIONS).map(([title, fields]) => (
        <Section key={title} title={title}>
          <FieldList fields={fields} {...settings} />
        </Section>
      ))}
    </fieldset>
  );
}
