// Finds what is on screen as a collector would: by role and whole label, or by test id.
import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

type Words = string | RegExp;

/** For a label that goes on with a hint or a count. */
export const starting = (text: string) => new RegExp(`^${escapeRegExp(text)}`);

/** Screens under the current one, or under a dialog, stay in the page. */
const inFront = (locator: Locator) =>
  locator.locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]').filter({ visible: true });

export function uiOf(page: Page) {
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name?: Words) =>
    page.getByRole(role, { name, exact: true });
  return {
    alert: byRole('alert'),
    button: byRole('button'),
    checkbox: byRole('checkbox'),
    dialog: byRole('dialog'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    image: byRole('img'),
    link: byRole('link'),
    progress: byRole('progressbar'),
    radio: byRole('radio'),
    searchBox: byRole('searchbox'),
    tab: byRole('tab'),
    toggle: byRole('switch'),
    id: (testId: string) => inFront(page.getByTestId(testId)),
    text: (words: Words) => inFront(page.getByText(words, { exact: true })),
  };
}

export type Ui = ReturnType<typeof uiOf>;
