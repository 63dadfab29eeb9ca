import { backupOf, generatedBackup } from '../support/generate.mjs';
import { expect, NOW, test } from './fixtures.mjs';

const ONE_ENTRY = backupOf({ now: NOW, entries: [{ amountMinor: 7000 }] });

/** Closes the app, runs `work` in the browser once SQLite has let go of its files, and opens the app again. */
async function whileClosed(page, work, argument) {
  await page.goto('/metadata.json');
  await expect(() => page.evaluate(work, argument)).toPass();
  await page.goto('/');
}

async function alterDatabase({ flipByte, zeroPageWith, cutTo }) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const text = new TextDecoder('latin1').decode(bytes);
    // The library keeps a file's name in its first 4,096 bytes.
    if (!text.slice(0, 512).includes('income.db\0')) continue;
    if (flipByte !== undefined) bytes[4096 + flipByte] ^= 1;
    if (zeroPageWith) bytes.subarray(text.indexOf(zeroPageWith) & -4096).fill(0, 0, 4096);
    const file = await handle.createWritable();
    await file.write(bytes.subarray(0, 4096 + (cutTo ?? Infinity)));
    await file.close();
  }
}

for (const [cause, flipByte] of [
  ['newer version', 62],
  ['damaged', 0],
]) {
  test(`a ${cause} database is explained and never reset`, async ({ app, page }) => {
    await app.restore(ONE_ENTRY);
    await app.id('reminder-offer').waitFor();
    await whileClosed(page, alterDatabase, { flipByte });
    await app.tap('retry');
    await expect(app.text(cause)).toBeVisible();
    await whileClosed(page, alterDatabase, { flipByte });
    await app.shows({ earned: 'UGX 7,000' });
  });
}

test('a zeroed page leads to a backup of the rest, and from there a good backup restores', async ({
  app,
  page,
}) => {
  const good = generatedBackup({ count: 5000, seed: 4, now: NOW });
  good.entries[2500].note = 'On the lost page';
  await app.restore(good);
  await app.id('reminder-offer').waitFor();
  await whileClosed(page, alterDatabase, { zeroPageWith: 'On the lost page' });

  const { name, text } = await app.download('save-readable');
  const { length } = JSON.parse(text).entries;
  expect([name, length > 4940 && length < 5000]).toEqual(['income-backup-2027-03-01-recovered.json', true]);
  await expect(app.text(`1 mission and ${length} entries can still be read`)).toBeVisible();

  for (const id of ['start-over', 'confirm']) await app.tap(id);
  await app.restore(good);
  await app.log('1');
  const folders = () =>
    page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
  expect(await folders()).toContain('set-aside');
  await app.deleteAll();
  await expect.poll(folders).toEqual(['expo-sqlite']);
});

test('an emptied database is reported before Onboarding', async ({ app, page }) => {
  await app.restore(ONE_ENTRY);
  await app.id('reminder-offer').waitFor();
  await whileClosed(page, alterDatabase, { cutTo: 0 });
  await app.tap('retry');
  await expect(app.text('Your records are missing')).toBeVisible();
  for (const id of ['start-over', 'confirm']) await app.tap(id);
  await app.startMission();
});

test('a first load that was cut off mends itself', async ({ app, page }) => {
  await whileClosed(page, async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('expo-sqlite', { recursive: true });
    await (
      await root.getDirectoryHandle('expo-sqlite', { create: true })
    ).getFileHandle('first', { create: true });
  });
  await app.startMission();
});

test('a reload straight after a large restore opens, and the browser has been asked to keep the data', async ({
  app,
  page,
}) => {
  await page.evaluate(
    () => void (navigator.storage.persist = async () => sessionStorage.setItem('asked', 'yes')),
  );
  await app.restore(generatedBackup({ count: 10_000, seed: 6, now: NOW }));
  await page.reload();
  await app.id('earned').waitFor();
  expect(await page.evaluate(() => sessionStorage.getItem('asked'))).toBe('yes');
});
