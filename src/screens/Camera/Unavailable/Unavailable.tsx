import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TileFan from '../../../components/mahjong/TileFan/TileFan';
import Button from '../../../components/ui/Button/Button';
import IconBadge from '../../../components/ui/IconBadge/IconBadge';
import IconButton from '../../../components/ui/IconButton/IconButton';
import IllustratedPage from '../../../components/ui/IllustratedPage/IllustratedPage';
import Screen from '../../../components/ui/Screen/Screen';
import type { Unavailability } from '../useScanAvailability';
import styles from './Unavailable.style';

const REASON_ICONS = {
  offline: WifiOff,
  permissionPending: CameraIcon,
  permissionDenied: CameraOff,
  noCamera: CameraOff,
  relayUnreachable: CloudOff,
};

interface UnavailableProps extends Unavailability {
  onPickTiles(): void;
  onClose(): void;
}

/** Replaces the viewfinder while no scan can start. */
export default function Unavailable({
  reason,
  recoveryAction,
  onPickTiles,
  onClose,
}: UnavailableProps): ReactElement {
  const { t } = useTranslation();
  // While the permission is pending, the main action is the system prompt.
  const isPickTilesMainAction = !recoveryAction && reason !== 'permissionPending';

  const illustration = (
    <>
      <TileFan notation="3m 5p 7s" tileWidth={70} />
      <View style={styles.badge}>
        <IconBadge icon={REASON_ICONS[reason]} />
      </View>
    </>
  );
  const actions = (
    <>
      {recoveryAction && (
        <Button
          label={t(recoveryAction.labelKey)}
          isBusy={recoveryAction.isBusy}
          onPress={recoveryAction.onPress}
        />
      )}
      <Button
        label={t(reason === 'permissionDenied' ? 'scan.pickTilesInstead' : 'common.pickTiles')}
        icon={LayoutGrid}
        variant={isPickTilesMainAction ? 'action' : 'secondary'}
        onPress={onPickTiles}
      />
    </>
  );

  return (
    <Screen isFullWidth>
      <IllustratedPage
        illustration={illustration}
        title={t(`scan.unavailable.${reason}.title`)}
        message={t(`scan.unavailable.${reason}.message`)}
        actions={actions}
      />
      <IconButton icon={X} label={t('common.close')} style={styles.closeButton} onPress={onClose} />
    </Screen>
  );
}
