// The purchase date picker, at a moment when Seoul is already a day ahead of Los Angeles.
import { RANGER } from './support/records';
import { expect, test } from './support/test';

test.use({ now: '2025-01-15T20:00:00Z' });

/** Given `hour12: false`, the phone's engine writes midnight as hour 24. */
function countHoursAsOnPhone() {
  const create = (Format, [locale, { hour12, ...options } = {}]) =>
    new Format(locale, { ...options, ...(hour12 === false ? { hourCycle: 'h24' } : { hour12 }) });
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: create,
    apply: (Format, _, given) => create(Format, given),
  });
}

for (const [timezoneId, today] of Object.entries({ 'America/Los_Angeles': 15, 'Asia/Seoul': 16 })) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a date stops at today, keeps its day and can be cleared', async ({ app, page, ui }) => {
      await page.addInitScript(countHoursAsOnPhone);
      await app.open([RANGER]);
      await app.startEditing(RANGER.name);
      await app.openSheet('Purchase date: Not set');
      await expect(ui.radio(`January ${today}, 2025`)).toBeEnabled();
      await expect(ui.radio(`January ${today + 1}, 2025`)).toBeDisabled();
      await expect(ui.button('Next month')).toBeDisabled();
      await app.tap('Today');

      await app.openSheet(`Purchase date: Jan ${today}, 2025`);
      await app.tap('Previous month');
      await ui.radio('December 31, 2024').click();
      await app.openSheet('Purchase date: Dec 31, 2024');
      await app.tap('Next year');
      await ui.radio('January 2, 2025').click();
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
