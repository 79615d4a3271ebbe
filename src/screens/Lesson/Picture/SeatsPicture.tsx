import type { ReactElement } from 'react';

import SeatDiagram from '../../../components/mahjong/SeatDiagram/SeatDiagram';
import type { LessonSeats } from '../../../data/lessons';
import { useLanguage } from '../../../localization/LanguageContext';
import { fitStackedSeatTileWidth, type PictureSize } from './pictureLayout';

interface SeatsPictureProps {
  seats: LessonSeats;
  size: PictureSize;
}

export default function SeatsPicture({ seats, size }: SeatsPictureProps): ReactElement {
  const language = useLanguage();

  return (
    <SeatDiagram
      roundWind={seats.roundWind}
      selectedSeat={seats.highlightedSeat}
      selectedSeatLabel={seats.label?.[language]}
      stackedTileWidth={fitStackedSeatTileWidth(size.height)}
    />
  );
}
