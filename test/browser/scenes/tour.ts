// What a tour is: a walk through one part of the app that stops at each of its scenes.
import type { Locator, Page } from '@playwright/test';

import type { FigureRecord } from '../../../dev/records';
import type { Fixtures } from '../support/test';

export interface Scene {
  name: string;
  /** What the scene is about. It is waited for and scrolled into view. */
  subject: Locator;
  /** The page goes on below the screen, and the rest is worth seeing too. */
  long: boolean;
}

export type Tour = (
  guide: Fixtures & {
    page: Page;
    /** The sample collection, and two of its figures: the most complete and the most wordy. */
    sample: { figures: FigureRecord[]; star: FigureRecord; wordy: FigureRecord };
    scene: (name: string, subject: Locator, length?: 'long') => Promise<void>;
  },
) => Promise<void>;
