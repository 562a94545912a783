// Session storage shares the simulated phone's settings between the dev
// controls and the app's iframe, and keeps them across a reload.

export type PhoneSetting =
  'airplaneMode' | 'cameraDenied' | 'galleryDenied' | 'notificationsDenied';

export function isSettingOn(setting: PhoneSetting): boolean {
  return sessionStorage.getItem(setting) === 'true';
}

export function changeSetting(setting: PhoneSetting, isOn: boolean): void {
  sessionStorage.setItem(setting, String(isOn));
  // The browser sends this event only to the other frames.
  window.dispatchEvent(new StorageEvent('storage'));
}

export function subscribeToSettings(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
