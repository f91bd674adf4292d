import {type Browser, chromium} from 'playwright-core';
import {ensureInstalled} from './programs';

function chromiumPath(): string {
  return (
    process.env.CHROMIUM ??
    ensureInstalled(
      'chromium',
      'chromium',
      'chromium-browser',
      'google-chrome',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    )
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({executablePath: chromiumPath(), args: ['--disable-quic']});
}
