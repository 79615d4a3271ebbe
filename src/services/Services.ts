import type { ComponentType } from 'react';

import type { LessonId } from '../data/lessons';
import type { BonusRequest, QuotaState } from '../protocol/quota';
import type { ScanResponse } from '../protocol/scan';
import type { DeviceServices } from './deviceServices';

export interface TileReader {
  /** `photo` is a JPEG. Rejects with a RelayClientError, also when `signal` aborts. */
  readTiles(photo: ArrayBuffer, signal: AbortSignal): Promise<ScanResponse>;
}

/** Each method rejects with a RelayClientError. */
export interface QuotaClient {
  getQuota(): Promise<QuotaState>;
  /** Idempotent: a repeated `request` credits once. */
  claimBonus(request: BonusRequest): Promise<QuotaState>;
}

export interface RelayServices {
  tileReader: TileReader;
  quotaClient: QuotaClient;
}

export interface AdBannerProps {
  /** The lesson of the focused route, if that route is Lesson. */
  currentLessonId?: LessonId;
  onOpenLesson(lessonId: LessonId): void;
}

export type RewardedAdOutcome = 'finished' | 'dismissed';

export interface AdProvider {
  Banner: ComponentType<AdBannerProps>;
  /** Presents the ads that `playRewardedAd` requests. The app mounts it once. */
  RewardedAdHost: ComponentType;
  /** Resolves after the ad has left the screen. Rejects when no ad is available. */
  playRewardedAd(): Promise<RewardedAdOutcome>;
}

/** Everything that the app needs from outside. Each entry point builds one. */
export interface Services extends DeviceServices, RelayServices {
  adProvider: AdProvider;
}
