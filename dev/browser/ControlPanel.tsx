import { useState, useSyncExternalStore, type ReactNode } from 'react';

import type { Services } from '@/services/services';

import { getFakeActions, getFakeControls, type FakeServices } from '../fakes/createFakeServices';
import type { FakeAction, FakeControl } from '../fakes/fakeControl';
import { getLoadedScenarioName, SCENARIO_NAMES } from '../scenarios/scenarios';

interface SelectProps {
  name: string;
  options: readonly string[];
  value: string;
  onChange(value: string): void;
}

function Select({ name, options, value, onChange }: SelectProps): ReactNode {
  return (
    <label>
      {name}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function ControlSelect({ name, control }: { name: string; control: FakeControl }): ReactNode {
  const value = useSyncExternalStore(control.subscribe, control.getValue);
  return <Select name={name} options={control.options} value={value} onChange={control.setValue} />;
}

function ActionForm({ name, action }: { name: string; action: FakeAction }): ReactNode {
  const [input, setInput] = useState(action.defaultInput ?? '');
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        action.run(input);
      }}
    >
      <button type="submit">{name}</button>
      {action.defaultInput !== undefined && (
        <input aria-label={name} value={input} onChange={(event) => setInput(event.target.value)} />
      )}
    </form>
  );
}

export function ControlPanel({
  services,
  fakes,
}: {
  services: Services;
  fakes: FakeServices;
}): ReactNode {
  return (
    <>
      <h1>Preview controls</h1>
      <p>Each name also works as a URL parameter.</p>
      <Select
        name="scenario"
        options={SCENARIO_NAMES}
        value={getLoadedScenarioName(services) ?? ''}
        onChange={(name) => window.location.assign(`/?scenario=${name}`)}
      />
      {Object.entries(getFakeControls(fakes)).map(([name, control]) => (
        <ControlSelect key={name} name={name} control={control} />
      ))}
      {Object.entries(getFakeActions(fakes)).map(([name, action]) => (
        <ActionForm key={name} name={name} action={action} />
      ))}
    </>
  );
}
