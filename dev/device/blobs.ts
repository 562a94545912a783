import type { TemporaryFile } from '@/services/device/types';

export function createTemporaryFile(blob: Blob): TemporaryFile {
  return { uri: URL.createObjectURL(blob) };
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
