import type { ComponentType } from 'react';

import type { DeviceServices } from './deviceServices';

export interface AdBannerProps {
  onOpenLesson(lessonId: string): void;
}

export interface AdProvider {
  Banner: ComponentType<AdBannerProps>;
}

/** Everything that the app needs from outside. Each entry point builds one. */
export interface Services extends DeviceServices {
  adProvider: AdProvider;
}
