import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button/Button';
import Sheet from '../../../components/ui/Sheet/Sheet';
import QuotaMessage from './QuotaMessage';
import SheetMessage from './SheetMessage';
import type { ScanSheetController } from './useScanSheet';

const FAILURE_ICONS = { noTiles: ScanSearch, readFailed: ImageOff };

interface ScanSheetProps {
  controller: ScanSheetController;
  onPickTiles(): void;
}

/** Says why the shutter gave no tiles. For an exhausted quota it is the Quota sheet. */
export default function ScanSheet({ controller, onPickTiles }: ScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { failure, adProblem, isVisible, closeSheet, handleDismissal, watchAd } = controller;
  const pickTiles = (): void => closeSheet(onPickTiles);

  return (
    <Sheet isVisible={isVisible} onClose={() => closeSheet()} onDismissed={handleDismissal}>
      {failure === 'quotaExhausted' ? (
        <QuotaMessage
          adProblem={adProblem}
          onWatchAd={() => closeSheet(watchAd)}
          onPickTiles={pickTiles}
        />
      ) : (
        <SheetMessage
          icon={FAILURE_ICONS[failure]}
          title={t(`scan.failure.${failure}.title`)}
          message={t(`scan.failure.${failure}.message`)}
          status={t('scan.failure.notCharged')}
          action={
            <Button label={t('scan.tryAgain')} icon={RefreshCw} onPress={() => closeSheet()} />
          }
          onPickTiles={pickTiles}
        />
      )}
    </Sheet>
  );
}
