import type { ReactElement } from 'react';

import { DEFAULT_SCENARIO, type Scenario, type ScenarioChanges } from '../../fakes/scenario';
import { HAS_REAL_RELAY, IS_VISION_REAL } from '../relayMode';
import { CONTROL_GROUPS, type ControlName } from './controlGroups';
import './ScenarioControls.css';
import { useAppEvent } from './useAppEvent';

/** Only the fake relay obeys these controls, so they also select it. */
const FAKE_RELAY_CONTROLS: ControlName[] = ['reading', 'quota', 'bonus'];
const VISIBLE_CONTROLS = (Object.keys(CONTROL_GROUPS) as ControlName[]).filter(
  name => name !== 'relay' || HAS_REAL_RELAY,
);

function describeSimulation({ relay }: Scenario): string {
  if (relay === 'fake') {
    return 'The camera, the tile reading and the quota are simulated. Everything else is the real app.';
  }
  return IS_VISION_REAL
    ? 'The camera is simulated. The relay and its vision service are real.'
    : 'The relay and the quota are real. The camera and the tile reading are simulated.';
}

interface ScenarioControlsProps {
  onChange(changes: ScenarioChanges): void;
}

export default function ScenarioControls({ onChange }: ScenarioControlsProps): ReactElement {
  const scenario = useAppEvent('scenariochange', DEFAULT_SCENARIO);

  function selectValue(name: ControlName, value: string): void {
    onChange({ ...(FAKE_RELAY_CONTROLS.includes(name) && { relay: 'fake' }), [name]: value });
  }

  return (
    <aside className="controls" aria-label="Scenario">
      <h1>Nanten preview</h1>
      <p>{describeSimulation(scenario)}</p>
      {VISIBLE_CONTROLS.map(name => (
        <fieldset key={name}>
          <legend>{CONTROL_GROUPS[name].title}</legend>
          {Object.entries(CONTROL_GROUPS[name].labels).map(([value, label]) => (
            <button
              key={value}
              aria-pressed={name === 'quota' ? undefined : scenario[name] === value}
              title={`?${name}=${value}`}
              onClick={() => selectValue(name, value)}
            >
              {label}
            </button>
          ))}
        </fieldset>
      ))}
    </aside>
  );
}
