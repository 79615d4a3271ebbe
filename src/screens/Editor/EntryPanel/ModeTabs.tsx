import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Gradient from '../../../components/ui/Gradient/Gradient';
import type { EntryMode } from '../../../editor/editorState';
import { listCallTypes } from '../../../editor/meldEdits';
import { useDraftStore, useSettingsStore } from '../../../store/StoresContext';
import { colors, radii } from '../../../styles/theme';
import styles from './EntryPanel.style';

/** Sizes each tab by its label: five equal segments have no room for "Closed kan". */
function ModeTabs(): ReactElement {
  const { t } = useTranslation();
  const rules = useSettingsStore(state => state.rules);
  const activeMode = useDraftStore(({ cursor }) =>
    cursor.kind === 'call' ? cursor.callType : 'tile',
  );
  const setEntryMode = useDraftStore(state => state.setEntryMode);
  const modes: EntryMode[] = ['tile', ...listCallTypes(rules)];

  return (
    <View role="radiogroup" aria-label={t('editor.modes.label')} style={styles.tabs}>
      {modes.map(mode => (
        <AppPressable
          key={mode}
          role="radio"
          aria-checked={mode === activeMode}
          style={styles.tab}
          onPress={() => setEntryMode(mode)}
        >
          {mode === activeMode && (
            <View style={styles.tabIndicator}>
              <Gradient name="primary" borderRadius={radii.small} />
            </View>
          )}
          <AppText
            variant="bodyStrong"
            color={mode === activeMode ? colors.text : colors.textSecondary}
          >
            {t(`editor.modes.${mode}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

export default memo(ModeTabs);
