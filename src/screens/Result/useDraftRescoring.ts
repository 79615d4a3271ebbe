import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';

import { getScoringInput, getValidHand } from '../../editor/scoringInput';
import type { RouteProps } from '../../navigation/routes';
import { useStores } from '../../store/StoresContext';

/**
 * Applies changed rules to a draft's Result when it regains focus. If the draft is incomplete under
 * them, returns to the screen that can complete it.
 */
export function useDraftRescoring({ route: { params }, navigation }: RouteProps<'Result'>): void {
  const { draftStore, settingsStore } = useStores();

  useFocusEffect(
    useCallback(() => {
      const { rules } = settingsStore.getState();
      if (params.origin !== 'draft' || shallow(rules, params.rules)) {
        return;
      }
      const { draft } = draftStore.getState();
      const input = getScoringInput(draft, rules);
      if (input) {
        navigation.setParams(input);
      } else {
        navigation.popTo(getValidHand(draft, rules) ? 'Questions' : 'Editor');
      }
    }, [params, navigation, draftStore, settingsStore]),
  );
}
