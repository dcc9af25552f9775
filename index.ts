import { appSwitcher } from '@/services/device/app-switcher';
import { createBackend } from '@/services/device/backend';
import { biometrics } from '@/services/device/biometrics';
import { cryptography } from '@/services/device/cryptography';
import { createDatabaseFile } from '@/services/device/database-file';
import { createFileStore } from '@/services/device/file-store';
import { deleteModuleOutput, deleteTemporaryFile } from '@/services/device/file-system';
import { HtmlView } from '@/services/device/html-view';
import { createImageService } from '@/services/device/image-service';
import { createKeyring } from '@/services/device/keyring';
import { printFonts } from '@/services/device/print-fonts';
import { printer } from '@/services/device/printer';
import { secretStore, transferableSecretStore } from '@/services/device/secret-store';
import { scheduleSharedCopyCleanup, shareSheet } from '@/services/device/share-sheet';
import { startApp } from '@/start';

deleteModuleOutput();
scheduleSharedCopyCleanup();

const keyring = createKeyring(transferableSecretStore);

startApp({
  backend: createBackend({
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    androidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  }),
  clock: { getNow: Date.now },
  cryptography,
  databaseFile: createDatabaseFile(keyring),
  fileStore: createFileStore(keyring),
  secretStore,
  printer,
  printFonts,
  shareSheet,
  images: createImageService(deleteTemporaryFile),
  biometrics,
  appSwitcher,
  HtmlView,
});
