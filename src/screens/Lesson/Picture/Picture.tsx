import { memo, type ReactElement } from 'react';

import Card from '../../../components/ui/Card/Card';
import Glow from '../../../components/ui/Glow/Glow';
import type { LessonPicture } from '../../../data/lessons';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import DoraPicture from './DoraPicture';
import styles from './Picture.style';
import type { PictureSize } from './pictureLayout';
import SeatsPicture from './SeatsPicture';
import SticksPicture from './SticksPicture';
import TilesPicture from './TilesPicture';

interface PictureProps {
  picture: LessonPicture;
  /** The content is sized to fit. The card grows only for enlarged text. */
  height: number;
  /** Defaults to the width of the screen's content. */
  width?: number;
}

function renderContent(picture: LessonPicture, size: PictureSize): ReactElement {
  switch (picture.kind) {
    case 'tiles':
      return <TilesPicture groups={picture.groups} size={size} />;
    case 'dora':
      return <DoraPicture pairs={picture.pairs} size={size} />;
    case 'sticks':
      return <SticksPicture payments={picture.payments} size={size} />;
    case 'seats':
      return <SeatsPicture seats={picture} size={size} />;
  }
}

function Picture({ picture, height, width }: PictureProps): ReactElement {
  const { contentWidth, cardContentWidth } = useScreenLayout();
  const cardWidth = width ?? contentWidth;
  const cardInset = contentWidth - cardContentWidth;

  return (
    <Card style={[styles.card, { width: cardWidth, minHeight: height }]}>
      <Glow width={cardWidth} height={height} />
      {renderContent(picture, { width: cardWidth - cardInset, height: height - cardInset })}
    </Card>
  );
}

export default memo(Picture);
