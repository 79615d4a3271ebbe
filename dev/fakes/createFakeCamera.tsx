import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';

import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
} from '../../src/services/deviceServices';
import type { Scenario } from './scenario';
import type { ScenarioStore } from './scenarioStore';

const PERMISSIONS: Record<Scenario['camera'], CameraPermission> = {
  allowed: 'granted',
  asking: 'undetermined',
  denied: 'denied',
  missing: 'granted',
};

/** A feed draws the camera's picture and implements `capturePhoto`. */
export type CameraFeedProps = Pick<CameraPreviewProps, 'ref' | 'isTorchOn'> & {
  scenario: Scenario;
};

function BlankFeed({ ref }: CameraFeedProps): null {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => new ArrayBuffer(0) }));
  return null;
}

export function createFakeCamera(
  store: ScenarioStore,
  Feed: ComponentType<CameraFeedProps> = BlankFeed,
): CameraService {
  const getPermission = (): CameraPermission => PERMISSIONS[store.getState().scenario.camera];

  function requestPermission(): Promise<CameraPermission> {
    return new Promise(resolve => {
      const unsubscribe = store.subscribe(() => {
        if (getPermission() !== 'undetermined') {
          unsubscribe();
          resolve(getPermission());
        }
      });
    });
  }

  function Preview({
    isActive,
    onReady,
    onUnavailable,
    ...feedProps
  }: CameraPreviewProps): ReactElement | null {
    const scenario = useStore(store, state => state.scenario);
    const isMissing = scenario.camera === 'missing';
    const reportStart = useEffectEvent(() =>
      isMissing ? onUnavailable() : onReady({ hasTorch: true }),
    );

    useEffect(() => {
      if (isActive) {
        reportStart();
      }
    }, [isActive, isMissing]);

    return isActive && !isMissing ? <Feed {...feedProps} scenario={scenario} /> : null;
  }

  return {
    getPermission,
    requestPermission,
    // Simulates a user who allows the camera there. The app notices on its next foreground.
    openSystemSettings: async () => store.getState().changeScenario({ camera: 'allowed' }),
    Preview,
  };
}
