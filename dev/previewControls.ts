import type { PushPayload } from '@/services/device/types';
import type { PhoneSetting } from './phoneSettings';

/** What the dev controls and the end-to-end tests can do to the phone. */
export interface PreviewControls {
  changeSetting(setting: PhoneSetting, isOn: boolean): void;
  setFontScale(scale: number): void;
  scaleMountedText(): void;
  deliverPush(payload: PushPayload): void;
  getScheduledIds(): Promise<string[]>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
