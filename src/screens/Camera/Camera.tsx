import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import type { RouteProps } from '../../navigation/routes';
import { countRemainingScans } from '../../protocol/quota';
import type { CameraHandle } from '../../services/deviceServices';
import { useStores } from '../../store/StoresContext';
import styles from './Camera.style';
import ScanSheet from './ScanSheet/ScanSheet';
import { useScanSheet } from './ScanSheet/useScanSheet';
import Unavailable from './Unavailable/Unavailable';
import { useScan } from './useScan';
import { useScanAvailability } from './useScanAvailability';
import Viewfinder from './Viewfinder/Viewfinder';

export default function Camera({ navigation }: RouteProps<'Camera'>): ReactElement {
  const { draftStore, quotaStore } = useStores();
  const playHaptic = useHaptics();
  const { unavailability, reportCameraUnavailable } = useScanAvailability();
  const sheet = useScanSheet();
  const { phase, startScan, cancelScan } = useScan({
    onSuccess(tiles) {
      playHaptic('confirmation');
      draftStore.getState().loadScan(tiles);
      navigation.popTo('Editor');
    },
    onFailure(failure) {
      playHaptic('rejection');
      sheet.openSheet({ failure });
    },
  });
  const isScanning = phase !== 'idle';

  // Android's back button dispatches GO_BACK. During a scan it acts as Cancel.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (isScanning && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          cancelScan();
        }
      }),
    [navigation, isScanning, cancelScan],
  );

  function handleShutter(camera: CameraHandle): void {
    const { quota, refreshQuota } = quotaStore.getState();
    if (countRemainingScans(quota) > 0) {
      startScan(camera);
    } else {
      sheet.openSheet({ failure: 'quotaExhausted' });
      // Resends an undelivered bonus and corrects a stale mirror. Either one closes the sheet.
      refreshQuota();
    }
  }

  function pickTiles(): void {
    cancelScan();
    draftStore.getState().prepareManualEntry();
    navigation.popTo('Editor');
  }

  const closeCamera = (): void => navigation.pop();

  return (
    <>
      <View style={styles.screen} aria-hidden={sheet.isVisible}>
        {unavailability && !isScanning ? (
          <Unavailable {...unavailability} onPickTiles={pickTiles} onClose={closeCamera} />
        ) : (
          <Viewfinder
            phase={phase}
            isCovered={sheet.isAdPlaying}
            onShutter={handleShutter}
            onCancel={cancelScan}
            onPickTiles={pickTiles}
            onClose={closeCamera}
            onUnavailable={reportCameraUnavailable}
          />
        )}
      </View>
      <ScanSheet controller={sheet} onPickTiles={pickTiles} />
    </>
  );
}
