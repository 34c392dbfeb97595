import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { exitWithMessage } from '../scripts/prerequisites';

export async function launchChromium(): Promise<Browser> {
  const executablePath = await which(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
  if (!executablePath) exitWithMessage('Chromium is missing. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
