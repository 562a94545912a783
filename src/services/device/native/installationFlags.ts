import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Facts about this installation. They outlast a sign-out, not an uninstall. */
type InstallationFlag = 'tokenWritten' | 'notificationsRequested';

const storage = createAsyncStorage('installation');

export async function hasInstallationFlag(
  flag: InstallationFlag,
): Promise<boolean> {
  return (await storage.getItem(flag)) !== null;
}

export function setInstallationFlag(flag: InstallationFlag): Promise<void> {
  return storage.setItem(flag, 'true');
}
