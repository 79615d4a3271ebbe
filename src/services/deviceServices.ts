import type { ComponentType, Ref } from 'react';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  removeMany(keys: string[]): Promise<void>;
}

export interface DeviceInfoService {
  getDeviceId(): Promise<string>;
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  getAppVersion(): string;
}

export type OrientationLock = 'portrait' | 'landscape' | 'none';

export interface OrientationService {
  setOrientationLock(lock: OrientationLock): void;
}

export interface ConnectivityService {
  /**
   * Calls `listener` with the current state and after each change. An unknown state counts as
   * online. Returns the function that unsubscribes.
   */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export type HapticEvent = 'selection' | 'confirmation' | 'rejection';

export interface HapticsService {
  playHaptic(event: HapticEvent): void;
}

export interface KeepAwakeService {
  setKeepAwake(isEnabled: boolean): void;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraHandle {
  /** Resolves to an in-memory JPEG of at most 1600 px, cropped to the preview's visible area. */
  capturePhoto(): Promise<ArrayBuffer>;
}

export interface CameraPreviewProps {
  /** Holds null while the camera is not running. */
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when the camera can capture. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the device has no camera or the camera session fails. */
  onUnavailable(): void;
}

export interface CameraService {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent view. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** The services that phone-only libraries implement. */
export interface DeviceServices {
  storage: KeyValueStorage;
  deviceInfo: DeviceInfoService;
  orientation: OrientationService;
  connectivity: ConnectivityService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  camera: CameraService;
}
