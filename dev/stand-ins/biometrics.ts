import type {
  AuthenticationResult,
  Biometrics,
  BiometricsAvailability,
} from '@/services/lock/biometrics';

const SETUP_KEY = 'dev.biometrics';

export type BiometricsSetup = BiometricsAvailability | 'no_screen_lock';

export function setBiometrics(setup: BiometricsSetup): void {
  sessionStorage.setItem(SETUP_KEY, setup);
}

function getSetup(): BiometricsSetup {
  return (sessionStorage.getItem(SETUP_KEY) ?? 'available') as BiometricsSetup;
}

/** Shows a browser dialog in place of the system's prompt, with one button for each outcome. */
function showPrompt(
  title: string,
  resultsByLabel: Record<string, AuthenticationResult>,
): Promise<AuthenticationResult> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Simulated biometric prompt';
  dialog.style.cssText = 'display: grid; gap: 12px; width: 240px; font: 16px system-ui';
  dialog.append(`Simulated prompt: ${title}`);
  for (const [label, result] of Object.entries(resultsByLabel)) {
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = label;
    button.style.minHeight = '44px';
    button.onclick = () => dialog.close(result);
  }
  document.body.appendChild(dialog).showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve((dialog.returnValue || 'failed') as AuthenticationResult);
    };
  });
}

export const biometrics: Biometrics = {
  async getAvailability() {
    const setup = getSetup();
    return setup === 'no_screen_lock' ? 'not_enrolled' : setup;
  },

  async authenticate({ promptMessage, allowsPasscode }) {
    const setup = getSetup();
    if (setup === 'no_screen_lock') return 'no_screen_lock';
    if (allowsPasscode)
      return showPrompt(promptMessage, { 'Correct passcode': 'success', Cancel: 'failed' });
    if (setup !== 'available') return 'passcode_required';
    return showPrompt(promptMessage, {
      'Matching fingerprint': 'success',
      'Wrong fingerprint': 'failed',
    });
  },
};
