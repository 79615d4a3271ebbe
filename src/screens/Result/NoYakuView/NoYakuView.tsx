import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/ui/AppText/AppText';
import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import type { ResultParams } from '../../../navigation/routes';
import type { NoYakuResult } from '../../../scoring/resultTypes';
import type { YakuId } from '../../../scoring/yaku/yakuIds';
import { colors } from '../../../styles/theme';
import NoYakuFooter from '../ResultFooter/NoYakuFooter';
import ResultHand from '../ResultHand/ResultHand';
import ResultLayout from '../ResultLayout/ResultLayout';
import { useHandActions } from '../useHandActions';
import NearYakuCard from './NearYakuCard';
import ReasonCard from './ReasonCard';

interface NoYakuViewProps {
  params: ResultParams;
  result: NoYakuResult;
}

export default function NoYakuView({ params, result }: NoYakuViewProps): ReactElement {
  const { t } = useTranslation();
  const actions = useHandActions(params);
  const [selectedYakuId, setSelectedYakuId] = useState<YakuId | null>(null);
  const selection = result.nearYaku.find(({ id }) => id === selectedYakuId) ?? result.nearYaku[0];

  return (
    <ResultLayout
      actions={actions}
      collapsedTitle={t('result.noYaku.shortTitle')}
      summary={<ReasonCard params={params} result={result} />}
      hand={
        <ResultHand
          hand={params.hand}
          sets={result.sets}
          selection={selection}
          selectionEmphasis="invalid"
        />
      }
      footer={<NoYakuFooter actions={actions} />}
    >
      <AppText role="heading" variant="label" color={colors.sectionLabel}>
        {t('result.noYaku.closeTo')}
      </AppText>
      {result.nearYaku.map((nearYaku, index) => (
        <FadeIn key={nearYaku.id} staggerIndex={index + 1}>
          <NearYakuCard
            nearYaku={nearYaku}
            winTile={params.hand.winTile}
            isSelected={nearYaku === selection}
            onSelect={() => setSelectedYakuId(nearYaku.id)}
          />
        </FadeIn>
      ))}
    </ResultLayout>
  );
}
