import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, before, it} from 'node:test';
import {launchChromium} from '../../scripts/launchChromium';
import {createAppDriver} from '../../scripts/screenshots/createAppDriver';
import {buildSceneUrl} from '../../scripts/screenshots/scene';
import {SCENES} from '../../scripts/screenshots/scenes';
import {startPreviewServer} from '../../scripts/startPreviewServer';

let browser;
let server;

before(async () => {
  [browser, server] = await Promise.all([
    launchChromium(),
    startPreviewServer(),
  ]);
});

after(() => Promise.all([browser.close(), server.close()]));

/** Opens the preview in a new browser profile, which is a fresh install. */
async function openApp(query = '', viewport = {width: 390, height: 844}) {
  const page = await browser.newPage({viewport, locale: 'en-US'});
  await page.goto(`${server.url}?${query}`);
  return createAppDriver(page);
}

async function finishFirstLaunch(app) {
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Skip and get started');
}

/** The preview saves its database asynchronously; a later read of that store waits for the save. */
async function waitUntilSaved(page) {
  await page.evaluate(`new Promise(resolve => {
    indexedDB.open('keyval-store').onsuccess = event => {
      event.target.result.transaction('keyval').objectStore('keyval').count().onsuccess = resolve;
    };
  })`);
}

it("keeps a new user's five prayers after a reload", async () => {
  const app = await openApp('date=2027-01-10');
  await finishFirstLaunch(app);
  for (const prayer of ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha']) {
    await app.pressTestId(`prayer-chip-${prayer}`);
  }

  await waitUntilSaved(app.page);
  await app.page.reload();

  assert.equal(await app.page.getByTestId('today-streak').innerText(), '1');
  assert.equal(await app.page.getByTestId('today-rate').innerText(), '100%');
});

it('mirrors the layout as soon as Arabic is chosen', async () => {
  const app = await openApp('sampleData=empty');
  await app.openMoreScreen('settings');

  await app.pressButton('Language');
  await app.pressRadio('العربية');

  const todayTab = await app.page.getByTestId('tab-today').boundingBox();
  assert.equal(todayTab.x + todayTab.width, 390);
});

it('moves the records to a new phone by export and restore', async () => {
  const oldPhone = await openApp('sampleData=ramadan');
  await oldPhone.openMoreScreen('settings');
  const [download] = await Promise.all([
    oldPhone.page.waitForEvent('download'),
    oldPhone.pressTestId('export-data'),
  ]);
  const newPhone = await openApp('date=2027-02-19');

  await newPhone.pickFile(
    'restore-backup',
    await readFile(await download.path(), 'utf8'),
  );
  await newPhone.pressTestId('dialog-confirm');

  assert.equal(
    await newPhone.page.getByTestId('quran-daily-progress').innerText(),
    '12 of 20 pages',
  );
});

it('scrolls an opened date grid into view on a small phone', async () => {
  const app = await openApp('sampleData=empty&date=2027-01-31', {
    width: 320,
    height: 568,
  });
  await app.openMoreScreen('charity');
  await app.pressButton('Add record');

  await app.pressButton('Date');

  const middleDay = await app.page
    .getByRole('button', {name: 'Friday, 15 January'})
    .elementHandle();
  const isUncovered = await app.page.waitForFunction(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return element.contains(
      element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2),
    );
  }, middleDay);
  assert.equal(await isUncovered.jsonValue(), true);
});

for (const scene of SCENES) {
  it(`shows ${scene.name} without an outside request or a warning`, async () => {
    const page = await browser.newPage({
      viewport: {width: 390, height: 844},
      locale: 'en-US',
    });
    const problems = [];
    page.on(
      'request',
      request =>
        request.url().startsWith(server.url) || problems.push(request.url()),
    );
    page.on('console', message => problems.push(message.text()));
    page.on('pageerror', error => problems.push(error.message));

    await page.goto(buildSceneUrl(server.url, scene, 'en', 'light'));
    await page.getByTestId('app-root').waitFor();
    await scene.open?.(createAppDriver(page));
    await page.close();

    assert.deepEqual(problems, []);
  });
}
