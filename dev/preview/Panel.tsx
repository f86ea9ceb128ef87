import { useTransition } from 'react';

import { refreshTrial } from '../../src/features/entitlement/trialCommands';
import type { MutableObservableValue } from '../../src/services/observable';
import { useObservableValue } from '../../src/services/useObservableValue';
import { FAKE_STORE_BEHAVIORS, type FakeStoreBehavior } from '../fakes/purchases';
import type { Phone } from './phone';
import { PHONE_NAMES, type Preview } from './preview';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
/** One outage timeout, and more than one pairing code lifetime. */
const SKIP_DURATIONS_MIN = [1, 6];

function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

function SceneCheckbox({ label, value }: { label: string; value: MutableObservableValue<boolean> }) {
  return <Checkbox label={label} isChecked={useObservableValue(value)} onChange={value.setValue} />;
}

function PhoneControls({ title, phone }: { title: string; phone: Phone }) {
  const { background, localNetwork, power, webRtc } = phone.services;
  const { width, height } = useObservableValue(phone.size);
  const hasWifi = useObservableValue(localNetwork.interfaces).length > 0;

  return (
    <fieldset>
      <legend>{title}</legend>
      <Checkbox label="Wi-Fi" isChecked={hasWifi} onChange={phone.setWifiConnected} />
      <label>
        Battery
        <input
          type="range"
          defaultValue={82}
          onChange={(event) => power.setBatteryState({ level: event.target.valueAsNumber / 100 })}
        />
      </label>
      <button onClick={() => background.visibility.setValue('locked')}>Lock</button>
      <button onClick={() => phone.size.setValue({ width: height, height: width })}>Rotate</button>
      <button onClick={webRtc.corruptNextFrame}>Corrupt frame</button>
    </fieldset>
  );
}

function ClockControls({ preview }: { preview: Preview }) {
  const { clock } = preview;
  const [isSkipping, startSkip] = useTransition();

  /** Changes only the date, because running a week of a session's timers would take hours. */
  function addWeek(): void {
    clock.setWallTimeMs(clock.getWallTimeMs() + WEEK_MS);
    for (const name of PHONE_NAMES) preview[name].app?.store.dispatch(refreshTrial());
  }

  return (
    <>
      {SKIP_DURATIONS_MIN.map((durationMin) => (
        <button
          key={durationMin}
          disabled={isSkipping}
          onClick={() => startSkip(() => clock.advanceTime(durationMin * MINUTE_MS))}
        >
          +{durationMin} min
        </button>
      ))}
      <button onClick={addWeek}>+7 days</button>
    </>
  );
}

export function Panel({ preview }: { preview: Preview }) {
  const { scene, hasModels } = preview;

  function setStoreBehavior(behavior: FakeStoreBehavior): void {
    for (const name of PHONE_NAMES) preview[name].services.purchases.setBehavior(behavior);
  }

  return (
    <aside className="panel">
      <h1>Baby Monitor preview</h1>
      <ol>
        <li>Tap Get Started on both phones.</li>
        <li>Left: Set up Camera.</li>
        <li>Right: Set up Viewer. It scans the code by itself.</li>
        <li>Right: Start Monitoring.</li>
      </ol>

      <fieldset>
        <legend>Room</legend>
        <SceneCheckbox label="Baby crying" value={scene.isCrying} />
        <SceneCheckbox label="Freeze video" value={scene.isVideoFrozen} />
        <SceneCheckbox label="Portrait video" value={scene.isPortrait} />
        <p>
          {hasModels
            ? 'Detection runs the Android models.'
            : 'The classifier is scripted: it follows "Baby crying". Set MODEL_DIRECTORY to run the Android models.'}
        </p>
      </fieldset>

      <PhoneControls title="Left phone" phone={preview.left} />
      <PhoneControls title="Right phone" phone={preview.right} />

      <fieldset>
        <legend>Store and clock</legend>
        <label>
          Store outcome
          <select onChange={(event) => setStoreBehavior(event.target.value as FakeStoreBehavior)}>
            {FAKE_STORE_BEHAVIORS.map((behavior) => (
              <option key={behavior}>{behavior}</option>
            ))}
          </select>
        </label>
        <ClockControls preview={preview} />
        <p>Media cannot skip ahead, so a live session sees skipped time as a stall.</p>
      </fieldset>
    </aside>
  );
}
