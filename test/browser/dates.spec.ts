// The purchase date picker, at a moment when Seoul is already a day ahead of Los Angeles.
import { RANGER } from './support/records';
import { expect, test } from './support/test';

test.use({ now: '2025-01-15T20:00:00Z' });

for (const [timezoneId, today] of Object.entries({ 'America/Los_Angeles': 15, 'Asia/Seoul': 16 })) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a date stops at today, keeps its day and can be cleared', async ({ app, page, ui }) => {
      await app.open([RANGER]);
      await app.startEditing(RANGER.name);
      await app.openSheet('Purchase date: Not set');
      await expect(ui.button(`${today}`)).toBeEnabled();
      await expect(ui.button(`${today + 1}`)).toBeDisabled();
      await expect(ui.button('Next month')).toBeDisabled();
      await app.tap('Today');

      await app.openSheet(`Purchase date: Jan ${today}, 2025`);
      await app.tap('Previous month');
      await app.tap('31');
      await app.openSheet('Purchase date: Dec 31, 2024');
      await app.tap('Next year');
      await app.tap('2');
      await app.save();

      await page.reload();
      await app.startEditing(RANGER.name);
      await app.fill({ notes: 'Saved again' });
      await app.save();
      await expect(ui.id('figure')).toContainText(/Purchase date\s*Jan 2, 2025.*Saved again/);

      await app.tap('Edit');
      await app.openSheet('Purchase date: Jan 2, 2025');
      await app.tap('Clear');
      await app.save();
      await expect(ui.id('figure')).toContainText(/Purchase date\s*—/);
    });
  });
}
