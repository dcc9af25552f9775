import '@expo/metro-runtime';
import './url-parameters';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { cryptography } from '@/services/device/cryptography';
import { addFileEncryption } from '@/services/device/file-encryption';
import { createImageService } from '@/services/device/image-service';
import { createKeyring } from '@/services/device/keyring';
import { startApp } from '@/start';

import { installConsoleControls } from './controls';
import { seedDatabase } from './seed';
import { appSwitcher } from './stand-ins/app-switcher';
import { backend, SIGN_IN_REDIRECT_PATH } from './stand-ins/backend';
import { biometrics } from './stand-ins/biometrics';
import { clock } from './stand-ins/clock';
import { createDatabaseFile } from './stand-ins/database-file';
import { fileStore } from './stand-ins/file-store';
import { HtmlView } from './stand-ins/html-view';
import { applyPhoneLayout } from './stand-ins/phone-layout';
import { printFonts } from './stand-ins/print-fonts';
import { printer } from './stand-ins/printer';
import { secretStore } from './stand-ins/secret-store';
import { shareSheet } from './stand-ins/share-sheet';

function startWithStandIns(): void {
  applyPhoneLayout();
  const keyring = createKeyring(secretStore);

  const lifecycle = startApp({
    backend,
    clock,
    cryptography,
    databaseFile: createDatabaseFile(keyring, seedDatabase),
    fileStore: addFileEncryption(fileStore, keyring),
    secretStore,
    printer,
    printFonts,
    shareSheet,
    images: createImageService((uri) => URL.revokeObjectURL(uri)),
    biometrics,
    appSwitcher,
    HtmlView,
  });
  installConsoleControls(lifecycle);
}

// The sign-in popup also loads this entry, and only hands its result to the window that opened it.
if (location.pathname === SIGN_IN_REDIRECT_PATH) maybeCompleteAuthSession();
else startWithStandIns();
