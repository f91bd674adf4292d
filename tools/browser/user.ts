// What a person does with the app, for the browser tests and benchmarks.
import type {Locator, Page} from 'playwright-core';
import {TRACK_INSET} from '../../controls/sliderScale';
import {MARGIN} from '../../screens/player/timeline';

type Role = Parameters<Page['getByRole']>[0];

export function find(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, {name, exact: true});
}

export function tap(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  return find(page, role, name).click();
}

/** Visible text; a covered screen keeps its own in the page. */
export function text(page: Page, words: string | RegExp): Locator {
  return page.getByText(words, {exact: true}).filter({visible: true}).first();
}

export async function boxOf(
  target: Locator,
): Promise<{x: number; y: number; width: number; height: number}> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`${target} is not on screen`);
  }
  return box;
}

/** Presses on the middle of `target`, moves by so much and lets go. */
export async function drag(target: Locator, dx: number, dy = 0): Promise<void> {
  const {mouse} = target.page();
  const {x, y, width, height} = await boxOf(target);
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + dx, y + height / 2 + dy, {steps: 12});
  await mouse.up();
}

/** Drags a slider to a fraction of its range. */
export async function slide(page: Page, name: string, fraction: number): Promise<void> {
  const slider = find(page, 'slider', name);
  const {width} = await boxOf(slider);
  await drag(slider, (fraction - 0.5) * (width - 2 * TRACK_INSET));
}

export function sliderText(page: Page, name: string): Promise<string | null> {
  return find(page, 'slider', name).getAttribute('aria-valuetext');
}

/** On Player, where marker A or B stands. */
export async function markerSec(page: Page, marker: string): Promise<number> {
  const [minutes, seconds] = ((await sliderText(page, `Marker ${marker}`)) ?? '').split(':');
  return 60 * Number(minutes) + Number(seconds);
}

/** Taps below the flags, at a fraction of what the waveform shows. */
export async function tapWaveform(page: Page, fraction: number): Promise<void> {
  const {x, y, width, height} = await boxOf(page.getByTestId('waveform'));
  await page.mouse.click(x + MARGIN + (width - 2 * MARGIN) * fraction, y + height - 4);
}

/** The notes on the neck, as "E8" for the E string's eighth fret. */
export async function notesShown(page: Page, role: Role = 'img'): Promise<string[]> {
  const labels = await page
    .getByRole(role, {name: /string, fret \d+$/})
    .evaluateAll(notes => notes.map(note => note.getAttribute('aria-label') ?? ''));
  return labels.map(label => label.replace(/.*, (\w) string, fret /, '$1'));
}

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Taps the button that opens the file picker, and picks. */
export async function pickFiles(
  page: Page,
  button: string,
  files: string[] | Upload[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(files);
}

export async function openLibrary(
  page: Page,
  tab: 'Loops' | 'My Songs' | 'Playlists',
): Promise<void> {
  await tap(page, 'Library');
  await tap(page, tab, 'tab');
}

/** A song's row, found by its title. */
export function songRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({has: page.getByText(title, {exact: true})});
}

export async function importSongs(page: Page, files: string[] | Upload[]): Promise<void> {
  await openLibrary(page, 'My Songs');
  await pickFiles(page, 'Import', files);
}

/** From Practice, back to Practice with the loop playing and the scale unchanged. */
export async function playLoop(page: Page, title = 'Night Shift Funk'): Promise<void> {
  await openLibrary(page, 'Loops');
  await songRow(page, title).click();
  await keepScale(page);
}

/** As `playLoop`, for a new file. */
export async function importAndPlay(page: Page, file: Upload): Promise<void> {
  await importSongs(page, [file]);
  await songRow(page, file.name.replace(/\.\w+$/, '')).click();
  await keepScale(page);
}

async function keepScale(page: Page): Promise<void> {
  await text(page, /^Key(:| uncertain)/).waitFor();
  await tap(page, 'Keep current scale');
}

/** From a list of songs, back to it. */
export async function addToPlaylist(page: Page, title: string, playlist: string): Promise<void> {
  await tap(page, `Actions for ${title}`);
  await tap(page, 'Add to playlist');
  await songRow(page, playlist).click();
}

/** Taps a button that downloads a file, and resolves to the file's path. */
export async function download(page: Page, button: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return file.path();
}

/** The next `seconds` that the app sends to the speaker. */
export async function listen(page: Page, seconds: number): Promise<Float32Array> {
  return page.evaluate<Float32Array>(`recordSpeaker(${seconds})`);
}
