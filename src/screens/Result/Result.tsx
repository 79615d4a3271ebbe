import { useMemo, type ReactElement } from 'react';

import type { ResultParams, RouteProps } from '../../navigation/routes';
import type { ScoreResult } from '../../scoring/resultTypes';
import { scoreHand } from '../../scoring/scoreHand';
import NoYakuView from './NoYakuView/NoYakuView';
import { useDraftRescoring } from './useDraftRescoring';
import WinView from './WinView/WinView';

function getResult(params: ResultParams): ScoreResult {
  return params.origin === 'history'
    ? params.result
    : scoreHand(params.hand, params.context, params.rules);
}

export default function Result({ route, navigation }: RouteProps<'Result'>): ReactElement {
  const { params } = route;
  const result = useMemo(() => getResult(params), [params]);
  useDraftRescoring({ route, navigation });

  return result.valid ? (
    <WinView params={params} result={result} />
  ) : (
    <NoYakuView params={params} result={result} />
  );
}
