import assert from 'node:assert/strict';
import {test} from 'node:test';
import {twinsPage} from './twinsPage';

const openPage = twinsPage(['pedal']);

/** `heard` is what the pedal reported since the last call, and `passed` what reached the page. */
async function pedalPage(claim: string[] | 'all') {
  const page = await openPage();
  await page.evaluate(`
    document.body.innerHTML =
      '<input type="range" role="slider"><button onclick="log.passed.push(1)">Go</button>' +
      '<input id="name"><select><option>a<option>b</select>';
    window.log = {heard: [], passed: []};
    document.addEventListener('keydown', event => log.passed.push(event.code));
    pedal.start({onKey: (key, repeat) => log.heard.push(repeat ? key + ' again' : key)});
    pedal.claim(${JSON.stringify(claim)});`);
  async function press(...keys: string[]) {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
    return page.evaluate('({heard: log.heard.splice(0), passed: log.passed.splice(0)})');
  }
  return {page, press};
}

test('claimed keys are reported and consumed, and others are left alone', async () => {
  const {page, press} = await pedalPage(['Space', 'Enter']);
  await page.focus('button');
  assert.deepEqual(await press('Space', 'Enter', 'KeyA'), {
    heard: ['Space', 'Enter'],
    passed: ['KeyA'],
  });
});

test('a held key repeats, and stays consumed until released even if the claim ends', async () => {
  const {page, press} = await pedalPage('all');
  await page.focus('button');
  await page.keyboard.down('Enter');
  await page.keyboard.down('Enter');
  await page.evaluate('pedal.claim([])');
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  assert.deepEqual(await press(), {heard: ['Enter', 'Enter again'], passed: []});
  assert.deepEqual(await press('Enter'), {heard: [], passed: ['Enter', 1]});
});

test('claiming all leaves Tab, Escape, modifiers and shortcuts to the page', async () => {
  const {press} = await pedalPage('all');
  const keys = ['KeyA', 'Digit1', 'PageUp', 'F2'];
  assert.deepEqual((await press(...keys)).heard, keys);
  const others = ['Shift', 'Control+KeyB', 'Alt+KeyB', 'Meta+KeyB', 'Escape', 'Tab'];
  assert.deepEqual((await press(...others)).heard, []);
});

test('nothing is claimed in a field or a select', async () => {
  const {page, press} = await pedalPage('all');
  await page.focus('#name');
  assert.deepEqual((await press('KeyA', 'Space', 'Tab', 'ArrowDown')).heard, []);
  assert.deepEqual([await page.inputValue('#name'), await page.inputValue('select')], ['a ', 'b']);
});

test('a slider keeps its arrows when reached by keyboard, and not when clicked', async () => {
  const {page, press} = await pedalPage(['ArrowRight', 'PageDown']);
  const value = async () => Number(await page.inputValue('[role=slider]'));
  await page.click('[role=slider]');
  const clicked = await value();
  assert.deepEqual((await press('ArrowRight', 'ArrowRight')).heard, ['ArrowRight', 'ArrowRight']);
  assert.equal(await value(), clicked);
  assert.deepEqual((await press('Tab', 'Shift+Tab', 'ArrowRight', 'PageDown')).heard, ['PageDown']);
  assert.equal(await value(), clicked + 1);
});
