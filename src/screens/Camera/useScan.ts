import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { RecognizedTile, ScanResponse } from '../../protocol/scan';
import type { CameraHandle } from '../../services/deviceServices';
import { RelayClientError } from '../../services/relayClient/RelayClientError';
import { useServices } from '../../services/ServicesContext';
import { useQuotaStore } from '../../store/StoresContext';

export type ScanPhase = 'idle' | 'capturing' | 'reading';
export type ScanFailure = 'quotaExhausted' | 'noTiles' | 'readFailed';

interface ScanCallbacks {
  onSuccess(tiles: RecognizedTile[]): void;
  onFailure(failure: ScanFailure): void;
}

interface Scan {
  phase: ScanPhase;
  /** Does nothing while a scan is in flight. */
  startScan(camera: CameraHandle): Promise<void>;
  cancelScan(): void;
}

/** Runs one scan at a time. Neither callback follows a cancellation or the screen's blur. */
export function useScan({ onSuccess, onFailure }: ScanCallbacks): Scan {
  const { tileReader } = useServices();
  const setQuota = useQuotaStore(state => state.setQuota);
  const [phase, setPhase] = useState<ScanPhase>('idle');
  // A ref, because a second tap can arrive before `phase` has rendered.
  const controllerRef = useRef<AbortController | null>(null);

  const endScan = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setPhase('idle');
  }, []);

  useFocusEffect(useCallback(() => endScan, [endScan]));

  async function readHand(camera: CameraHandle, signal: AbortSignal): Promise<ScanResponse | null> {
    setPhase('capturing');
    const photo = await camera.capturePhoto();
    if (signal.aborted) {
      return null;
    }
    setPhase('reading');
    const response = await tileReader.readTiles(photo, signal);
    setQuota(response.quota);
    return signal.aborted ? null : response;
  }

  function reportError(error: unknown): void {
    if (!(error instanceof RelayClientError)) {
      console.warn('Photo capture failed', error);
      onFailure('readFailed');
    } else if (error.quota) {
      setQuota(error.quota);
      onFailure('quotaExhausted');
    } else {
      onFailure(error.code === 'no_tiles_found' ? 'noTiles' : 'readFailed');
    }
  }

  async function startScan(camera: CameraHandle): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const response = await readHand(camera, signal);
      if (response) {
        // The phase stays 'reading', which keeps the shutter disabled until the screen blurs.
        onSuccess(response.tiles);
      }
    } catch (error) {
      if (!signal.aborted) {
        endScan();
        reportError(error);
      }
    }
  }

  return { phase, startScan, cancelScan: endScan };
}
