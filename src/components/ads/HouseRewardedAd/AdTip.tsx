import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { parseTiles } from '../../../scoring/notation';
import { useQuotaStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import TileGroup from '../../mahjong/TileGroup/TileGroup';
import TileView from '../../mahjong/TileView/TileView';
import AppText from '../../ui/AppText/AppText';
import Card from '../../ui/Card/Card';
import FadeIn from '../../ui/FadeIn/FadeIn';
import Icon from '../../ui/Icon/Icon';
import IllustratedPage from '../../ui/IllustratedPage/IllustratedPage';
import styles from './AdTip.style';
import { TIPS } from './tips';

/** Each ad of the day shows a different tip. */
function AdTip(): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useScreenLayout();
  const { id, examples } = useQuotaStore(state => TIPS[state.quota.adsWatched % TIPS.length]);
  const tileWidth = isCompactHeight ? 42 : 56;

  const illustration = examples.map(({ source, target, captionKey }, index) => (
    <FadeIn key={captionKey} staggerIndex={2 * (index + 1)} style={styles.example}>
      <Card>
        <View style={styles.tiles}>
          <TileGroup tiles={parseTiles(source)} tileWidth={tileWidth} />
          <Icon icon={ArrowRight} color={colors.accent} />
          {parseTiles(target).map(tile => (
            <TileView key={tile.code} tile={tile} width={tileWidth} emphasis="highlighted" />
          ))}
        </View>
        <AppText variant="bodyStrong" isCentered>
          {t(captionKey)}
        </AppText>
      </Card>
    </FadeIn>
  ));

  return (
    <IllustratedPage
      illustration={illustration}
      label={t('ads.rewarded.label')}
      title={t(`ads.tips.${id}.title`)}
      message={t(`ads.tips.${id}.message`)}
    />
  );
}

export default memo(AdTip);
