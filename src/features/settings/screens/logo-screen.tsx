import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { StoredImage } from '@/components/stored-image';
import { showToast } from '@/components/toast';
import { updateDocumentStyle } from '@/features/pdf/repositories/document-style';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { ColorSchemeContext } from '@/theme/use-colors';

import type { ReactNode } from 'react';

/** Sharp in print, and small enough to embed in every PDF. */
const MAX_LOGO_DIMENSION_PX = 600;

export function LogoScreen(): ReactNode {
  const { store, files, images } = useRuntime();
  const { logoFileId } = useProfile().documentStyle;

  function saveLogo(fileId: string | null): Promise<void> {
    return store.write((tx) => updateDocumentStyle(tx, { logoFileId: fileId }));
  }

  async function pickLogo(): Promise<void> {
    const image = await images.pickImage({ maxDimensionPx: MAX_LOGO_DIMENSION_PX });
    if (image !== null) await saveLogo(await files.saveFile(image));
  }

  async function removeLogo(): Promise<void> {
    await saveLogo(null);
    showToast('Logo removed', { action: { label: 'Undo', onPress: () => saveLogo(logoFileId) } });
  }

  if (logoFileId === null) {
    return (
      <Screen title="Logo">
        <EmptyState
          icon="image-outline"
          title="Add your logo"
          message="It goes at the top of your documents. A white or transparent background works best."
          action={{ label: 'Choose an image', onPress: pickLogo }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Logo">
      <Section footnote="Finalised documents keep the logo they were issued with.">
        {/* The logo is printed on white paper, whichever theme the app has. */}
        <ColorSchemeContext value="light">
          <Card>
            <StoredImage fileId={logoFileId} label="Your logo" style={styles.logo} />
          </Card>
        </ColorSchemeContext>
      </Section>
      <Button label="Choose another image" variant="secondary" onPress={pickLogo} />
      <Button label="Remove logo" variant="dangerText" onPress={removeLogo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { height: 160 },
});
