import { Platform } from 'react-native';

import type { DeviceServices } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { createThumbnailDataUri, resizeToJpeg } from './imageResizer';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { localeService } from './localeService';
import { NativePdfView } from './NativePdfView';
import { NativeSignaturePad } from './NativeSignaturePad';
import { pdfRenderer } from './pdfRenderer';
import { permissionService } from './permissionService';
import { pickPhotos } from './photoPicker';
import { createPushService } from './pushService';
import { shareService } from './shareService';
import { tokenStore } from './tokenStore';

/** Call it once: it configures NetInfo and registers Notifee's handlers. */
export function createNativeDeviceServices(): DeviceServices {
  return {
    storage: createKeyValueStorage(),
    tokenStore,
    files: fileStore,
    images: { pickPhotos, resizeToJpeg, createThumbnailDataUri },
    documents: documentPicker,
    pdf: pdfRenderer,
    share: shareService,
    permissions: permissionService,
    push: createPushService(),
    connectivity: createConnectivity(),
    locale: localeService,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    SignaturePad: NativeSignaturePad,
    PdfView: NativePdfView,
  };
}
