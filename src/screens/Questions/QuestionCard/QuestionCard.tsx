import type { ReactElement, ReactNode } from 'react';

import TermText from '../../../components/mahjong/TermText/TermText';
import Card from '../../../components/ui/Card/Card';
import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import styles from './QuestionCard.style';

interface QuestionCardProps {
  /** May contain term markup. */
  question: string;
  staggerIndex?: number;
  children: ReactNode;
}

export default function QuestionCard({
  question,
  staggerIndex,
  children,
}: QuestionCardProps): ReactElement {
  return (
    <FadeIn staggerIndex={staggerIndex}>
      <Card style={styles.card}>
        <TermText variant="heading">{question}</TermText>
        {children}
      </Card>
    </FadeIn>
  );
}
