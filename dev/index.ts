import '@expo/metro-runtime';

import { cryptography } from '@/services/device/cryptography';
import { createImageService } from '@/services/device/image-service';
import { start } from '@/start';

import { installConsoleControls } from './controls';
import { seedDatabase } from './seed';
import { appSwitcher } from './stand-ins/app-switcher';
import { biometrics } from './stand-ins/biometrics';
import { clock, setNow } from './stand-ins/clock';
import { createDatabaseFile } from './stand-ins/database-file';
import { fileStore } from './stand-ins/file-store';
import { HtmlView } from './stand-ins/html-view';
import { printFonts } from './stand-ins/print-fonts';
import { printer } from './stand-ins/printer';
import { secretStore } from './stand-ins/secret-store';
import { shareSheet } from './stand-ins/share-sheet';
import { takeUrlParameter } from './url-parameters';

const now = takeUrlParameter('now');
if (now !== null) setNow(now);

const lifecycle = start({
  clock,
  cryptography,
  databaseFile: createDatabaseFile(seedDatabase),
  fileStore,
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
