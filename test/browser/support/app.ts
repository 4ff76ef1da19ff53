// The steps that many tests share. They find controls through the locale files, in any language.
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FigureRecord } from '../../../dev/records';
import type { TestFile } from './files';
import { type Ui, starting } from './ui';

type Tab = 'Collection' | 'Statistics' | 'Settings';
type Facet = 'size' | 'categoryId' | 'condition' | 'variants';
type TextField =
  'name' | 'series' | 'itemNumber' | 'purchasePrice' | 'currentValue' | 'sellingUrl' | 'notes';
type Typed = Partial<Record<TextField, string>>;

const HAVE_ENOUGH_DATA = 4;

export class App {
  constructor(
    private readonly page: Page,
    private readonly ui: Ui,
    private readonly t: TFunction,
  ) {}

  /** Starts a fresh install that holds these figures. */
  async open(records: readonly FigureRecord[] = [], address = '/') {
    await this.page.goto(address);
    await this.ui.heading(this.t('collection.empty')).waitFor();
    if (records.length > 0) await this.load(records);
  }

  load(records: readonly FigureRecord[]) {
    return this.page.evaluate((all) => window.figshelf.load(all), records);
  }

  /** Thumbnails included, in alphabetical order. */
  async photoFiles() {
    const paths = await this.page.evaluate(() => window.figshelf.files());
    return paths.filter((path) => path.startsWith('media/'));
  }

  setDiskFull(full: boolean) {
    return this.page.evaluate((state) => window.figshelf.setDiskFull(state), full);
  }

  sql(statements: string) {
    return this.page.evaluate((text) => window.figshelf.sql(text), statements);
  }

  tap(label: string | RegExp) {
    return this.ui.button(label).click();
  }

  goTo(tab: Tab) {
    return this.ui.tab(this.t(`tab.${tab}`)).click();
  }

  search(query: string) {
    return this.ui.id('search').fill(query);
  }

  /** A sheet is laid out below the screen before it rises. */
  async openSheet(label: string) {
    await this.tap(starting(label));
    await expect(this.ui.button(this.t('common.close'))).toBeInViewport({ ratio: 1 });
  }

  async choose(sheet: string, option: string) {
    await this.openSheet(sheet);
    await this.ui.radio(option).click();
  }

  async filter(facet: Facet, ...options: string[]) {
    await this.openSheet(this.t(`field.${facet}`));
    for (const option of options) await this.ui.checkbox(starting(option)).click();
    await this.tap(this.t('common.close'));
  }

  /** Presses a dialog's button, which may have the same label as the one that opened it. */
  confirm(label: string) {
    return this.ui.dialog().getByRole('button', { name: label, exact: true }).click();
  }

  async answerPrompt(text: string) {
    await this.ui.dialog().getByRole('textbox').fill(text);
    await this.confirm(this.t('common.save'));
  }

  async openFigure(name: string) {
    await this.ui.id('figure-row').filter({ hasText: name }).first().click();
    await this.ui.heading(name).waitFor();
  }

  /** On a tablet the list is already beside the figure. */
  async backToList() {
    await this.ui.id('figure').waitFor();
    if (await this.ui.id('search').isHidden()) await this.tap(this.t('common.back'));
  }

  async fill(fields: Typed) {
    for (const { box, text } of this.boxesOf(fields)) await box.fill(text);
  }

  async expectFields(fields: Typed) {
    for (const { box, text } of this.boxesOf(fields)) await expect(box).toHaveValue(text);
  }

  async startAdding(fields: Typed = {}) {
    await this.ui.id('add').click();
    await this.fill(fields);
  }

  async startEditing(name: string) {
    await this.openFigure(name);
    await this.tap(this.t('figure.edit'));
  }

  async save() {
    await this.ui.id('save').click();
    await this.ui.id('figure').waitFor();
  }

  async discard() {
    await this.tap(this.t('common.cancel'));
    await this.confirm(this.t('editor.discard'));
  }

  async updateValue(amount: string) {
    await this.tap(this.t('figure.updateValue'));
    await this.answerPrompt(amount);
  }

  async deleteFigure() {
    await this.tap(this.t('common.delete'));
    await this.confirm(this.t('common.delete'));
  }

  addPhotos(...pictures: TestFile[]) {
    return this.pick(this.ui.button(this.t('photos.library')), pictures);
  }

  /** In a browser the camera calls itself ready before its first frame. */
  async takePhoto() {
    await expect(this.page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
    await this.tap(this.t('photos.take'));
  }

  pickSpreadsheet(file: TestFile) {
    return this.pick(this.ui.id('import'), [file]);
  }

  async pickBackup(file: TestFile) {
    await this.goTo('Settings');
    await this.pick(this.ui.button(starting(this.t('data.restore'))), [file]);
  }

  async openSetting(label: string) {
    await this.goTo('Settings');
    await this.tap(starting(label));
  }

  /** The file that Export or Back up hands to the share sheet, which here is a download. */
  async shareFile(job: 'export' | 'backUp'): Promise<TestFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.openSetting(this.t(`data.${job}`)),
    ]);
    const buffer = await readFile(await download.path());
    return { name: download.suggestedFilename(), mimeType: '', buffer };
  }

  /** Checks how each row begins, from the top. Rows are recycled, so page order will not do. */
  expectRows(beginnings: readonly string[], testId = 'figure-row') {
    const shown = () =>
      this.ui
        .id(testId)
        .evaluateAll((rows) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((row) => row.textContent),
        );
    return expect
      .poll(shown)
      .toEqual(beginnings.map((text) => expect.stringMatching(starting(text))));
  }

  /** A toast goes by itself, so it is recorded as it appears and not looked for afterwards. */
  async expectToast(text: string, step: () => Promise<unknown>) {
    const toasts = await this.page.evaluateHandle(() => {
      const seen = new Set<string | undefined>();
      new MutationObserver(() =>
        seen.add(document.querySelector('[role=status]')?.textContent),
      ).observe(document, { subtree: true, childList: true, characterData: true });
      return seen;
    });
    await step();
    await expect.poll(() => toasts.evaluate((seen) => [...seen])).toContain(text);
  }

  private boxesOf(fields: Typed) {
    return Object.entries(fields).map(([field, text]) => ({
      box: this.ui.field(this.t(`field.${field as TextField}`)),
      text,
    }));
  }

  private async pick(opener: Locator, files: TestFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), opener.click()]);
    await chooser.setFiles(files);
  }
}
