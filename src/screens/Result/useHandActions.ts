import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { getValidHand } from '../../editor/scoringInput';
import type { ResultParams, RouteProps } from '../../navigation/routes';
import { hasUnfinishedHand } from '../../store/draftStore';
import { useStores } from '../../store/StoresContext';

const ROUTE_STACKS = {
  Editor: ['Home', 'Editor'],
  Questions: ['Home', 'Editor', 'Questions'],
} as const;

type EntryRouteName = keyof typeof ROUTE_STACKS;

export interface HandActions {
  startNewHand(): void;
  editHand(): void;
  changeAnswers(): void;
}

/** Returns null for an example, which must not change the hand that is being entered. */
export function useHandActions(params: ResultParams): HandActions | null {
  const navigation = useNavigation<RouteProps<'Result'>['navigation']>();
  const { draftStore, settingsStore, toastStore } = useStores();

  return useMemo(() => {
    function resetStack(routeName: EntryRouteName): void {
      const routes = ROUTE_STACKS[routeName].map(name => ({ name }));
      navigation.reset({ index: routes.length - 1, routes });
    }

    function announceReplacedHand(): void {
      if (hasUnfinishedHand(draftStore.getState())) {
        toastStore.getState().showToast({ kind: 'success', messageKey: 'editor.handReplaced' });
      }
    }

    function reopenHand(routeName: EntryRouteName): void {
      if (params.origin !== 'history') {
        navigation.popTo(routeName);
        return;
      }
      announceReplacedHand();
      draftStore.getState().loadHand(params, params.source);
      // The current rules can exclude tiles of a saved hand, which only Editor can explain.
      const validHand = getValidHand(draftStore.getState().draft, settingsStore.getState().rules);
      resetStack(validHand ? routeName : 'Editor');
    }

    if (params.origin === 'example') {
      return null;
    }
    return {
      startNewHand() {
        announceReplacedHand();
        draftStore.getState().startNewHand();
        resetStack('Editor');
      },
      editHand: () => reopenHand('Editor'),
      changeAnswers: () => reopenHand('Questions'),
    };
  }, [params, navigation, draftStore, settingsStore, toastStore]);
}
