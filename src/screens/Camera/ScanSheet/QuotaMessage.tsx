import CameraOff from 'lucide-react-native/icons/camera-off';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button/Button';
import {
  BONUS_SCANS_PER_AD,
  countRemainingAds,
  creditBonus,
  DAILY_AD_LIMIT,
  DAILY_SCAN_LIMIT,
} from '../../../protocol/quota';
import { useQuotaStore } from '../../../store/StoresContext';
import SheetMessage from './SheetMessage';
import type { AdProblem } from './useScanSheet';

interface QuotaMessageProps {
  adProblem?: AdProblem;
  onWatchAd(): void;
  onPickTiles(): void;
}

/** Offers an ad, or first the bonus of a finished ad that the relay has not acknowledged. */
export default function QuotaMessage({
  adProblem,
  onWatchAd,
  onPickTiles,
}: QuotaMessageProps): ReactElement {
  const { t } = useTranslation();
  const { quota, pendingBonus, isRefreshing, refreshQuota } = useQuotaStore(state => state);
  const adCount = countRemainingAds(pendingBonus ? creditBonus(quota, pendingBonus) : quota);
  const noticeId = pendingBonus ? 'undeliveredBonus' : adProblem;

  const action = pendingBonus ? (
    <Button
      label={t('scan.quota.claimBonus', { scanCount: BONUS_SCANS_PER_AD })}
      icon={Gift}
      isBusy={isRefreshing}
      onPress={refreshQuota}
    />
  ) : (
    <Button
      label={t('scan.quota.watchAd', { scanCount: BONUS_SCANS_PER_AD })}
      icon={CirclePlay}
      disabled={adCount === 0}
      onPress={onWatchAd}
    />
  );

  return (
    <SheetMessage
      icon={CameraOff}
      title={t('scan.quota.title')}
      message={t('scan.quota.message', { dailyLimit: DAILY_SCAN_LIMIT })}
      warning={noticeId && t(`scan.quota.notices.${noticeId}`)}
      status={t('scan.quota.adsLeft', { adCount, adLimit: DAILY_AD_LIMIT })}
      action={action}
      isPickTilesMainAction={adCount === 0 && !pendingBonus}
      onPickTiles={onPickTiles}
    />
  );
}
