import {join} from 'node:path';
import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {launchChromium} from '../setup/chromium';

const PHONE = {width: 390, height: 844};

export interface Visit {
  page: Page;
  /** Uncaught errors, console errors and requests that leave the site. */
  faults: string[];
}

export interface Site {
  /** A fresh install. */
  visit(options?: BrowserContextOptions): Promise<Visit>;
  close(): Promise<void>;
}

async function visit(
  browser: Browser,
  url: string,
  options?: BrowserContextOptions,
): Promise<Visit> {
  const context = await browser.newContext({viewport: PHONE, ...options});
  await context.addInitScript({path: join(__dirname, 'speakerTap.js')});
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = f => f');
  const page = await context.newPage();
  const faults: string[] = [];
  page.on('pageerror', error => faults.push(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && faults.push(message.text()));
  page.on('request', request => {
    if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(url)) {
      faults.push(`Request to ${request.url()}`);
    }
  });
  await page.goto(url);
  await page.getByRole('tab', {name: 'Single'}).waitFor();
  return {page, faults};
}

/** Serves the built app (dist/, or WEB_DIST) on loopback, under a sub-path as any file server might. */
export async function openSite(): Promise<Site> {
  const {preview} = await import('vite');
  const server = await preview({
    configFile: false,
    appType: 'mpa',
    base: '/app/',
    logLevel: 'error',
    build: {outDir: process.env.WEB_DIST ?? join(__dirname, '../../dist')},
    preview: {host: '127.0.0.1', port: 0},
  });
  const browser = await launchChromium();
  return {
    visit: options => visit(browser, server.resolvedUrls?.local[0] ?? '', options),
    close: () => browser.close().then(() => server.close()),
  };
}
