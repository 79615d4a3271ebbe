import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { parseTermMarkup } from '../../../data/termMarkup';
import { useRequiredContext } from '../../../services/useRequiredContext';
import AppText, { type AppTextProps } from '../../ui/AppText/AppText';
import { TermLinkContext } from './TermLinkContext';
import styles from './TermText.style';

interface TermTextProps extends AppTextProps {
  /** Term markup: each `[visible words](termId)` becomes a link to the term's explanation. */
  children: string;
}

export default function TermText({ children, ...textProps }: TermTextProps): ReactElement {
  const openTerm = useRequiredContext(TermLinkContext);

  return (
    <AppText {...textProps}>
      {parseTermMarkup(children).map(({ text, termId }, index) =>
        termId ? (
          <Text key={index} role="link" style={styles.link} onPress={() => openTerm(termId)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
