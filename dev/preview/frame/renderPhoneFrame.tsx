import { useRef, type ReactElement } from 'react';
import type { Root } from 'react-dom/client';

import type { ScenarioChanges } from '../../fakes/scenario';
import './page.css';
import PhoneFrame from './PhoneFrame';
import ScenarioControls from './ScenarioControls';

function PreviewPage(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  function requestScenario(detail: ScenarioChanges): void {
    iframeRef.current?.contentWindow?.dispatchEvent(new CustomEvent('scenariorequest', { detail }));
  }

  return (
    <div className="page">
      <PhoneFrame iframeRef={iframeRef} />
      <ScenarioControls onChange={requestScenario} />
    </div>
  );
}

export function renderPhoneFrame(root: Root): void {
  root.render(<PreviewPage />);
}
