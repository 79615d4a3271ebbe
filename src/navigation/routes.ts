import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LessonId } from '../data/lessons';
import type { HandSource } from '../editor/draft';
import type { WinResult } from '../scoring/resultTypes';
import type { ScoringInput, WinContext } from '../scoring/types';
import type { YakuId } from '../scoring/yaku/yakuIds';

export type ResultParams = ScoringInput &
  (
    | { origin: 'draft'; draftId: string; source: HandSource }
    /** A history entry shows the result that it was saved with. */
    | { origin: 'history'; result: WinResult; source: HandSource }
    | { origin: 'example' }
  );

export type RouteParams = {
  Home: undefined;
  Camera: undefined;
  Editor: undefined;
  Questions: undefined;
  Result: ResultParams;
  TableDisplay: { result: WinResult; context: WinContext };
  History: undefined;
  Settings: undefined;
  Learn: undefined;
  Lessons: undefined;
  Lesson: { lessonId: LessonId };
  Encyclopedia: undefined;
  YakuDetail: { yakuId: YakuId };
  ScoreTable: undefined;
  Glossary: undefined;
};

export type RouteName = keyof RouteParams;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
