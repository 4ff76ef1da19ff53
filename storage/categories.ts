// Adds, renames and deletes custom categories, keeping their figures' search text in step.
import { categoryNameProblem } from '../inventory/categories';
import type { Category, FigureSummary } from '../inventory/figure';
import { PRESET_ID } from '../inventory/presets';
import { figureKeys } from '../inventory/search/keys';
import { checkpoint } from '../inventory/task';
import { cleanText } from '../inventory/text';
import type { Context } from './context';
import { CategoryNameError, MissingRecordError } from './errors';
import { eachPage, FIGURES_PER_PAGE } from './pages';
import type { Writer } from './repository';

/** Finds categories by id. One that was deleted while a draft or a preview named it is Other. */
export function categoryFinder(categories: readonly Category[]): (id: string) => Category {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const other = byId.get(PRESET_ID.OTHER);
  if (!other) throw new MissingRecordError('No category Other');
  return (id) => byId.get(id) ?? other;
}

/** A category that sorts after all of `categories`. */
export function nextCategory(categories: readonly Category[], id: string, name: string): Category {
  return { id, name, isPreset: false, sortOrder: (categories.at(-1)?.sortOrder ?? 0) + 1 };
}

function acceptedName(categories: readonly Category[], name: string, ownId?: string): string {
  const problem = categoryNameProblem(categories, name, ownId);
  if (problem) throw new CategoryNameError(problem);
  return cleanText(name);
}

function customCategory(categories: readonly Category[], id: string): Category {
  const found = categories.find((category) => category.id === id && !category.isPreset);
  if (!found) throw new MissingRecordError(`No custom category ${id}`);
  return found;
}

/** `updatedAt` stays, since the collector did not edit these figures. */
async function refile(writer: Writer, fromId: string, to: Category): Promise<FigureSummary[]> {
  const changed: FigureSummary[] = [];
  await eachPage(
    FIGURES_PER_PAGE,
    (page) => writer.summaries(page, fromId),
    async (figures) => {
      const refiled = figures.map((figure) => ({
        ...figure,
        categoryId: to.id,
        searchText: figureKeys(figure, to).searchText,
      }));
      await writer.refileFigures(refiled);
      changed.push(...refiled);
      await checkpoint({}, 0);
    },
  );
  return changed;
}

export function addCategory({ repository, services }: Context, name: string): Promise<Category> {
  return repository.write(async (writer) => {
    const categories = await writer.categories();
    const category = nextCategory(categories, services.newId(), acceptedName(categories, name));
    await writer.putCategories([category]);
    return category;
  });
}

export function renameCategory({ repository }: Context, id: string, name: string) {
  return repository.write(async (writer) => {
    const categories = await writer.categories();
    const renamed = { ...customCategory(categories, id), name: acceptedName(categories, name, id) };
    await writer.putCategories([renamed]);
    return refile(writer, id, renamed);
  });
}

export function deleteCategory({ repository }: Context, id: string) {
  return repository.write(async (writer) => {
    const categories = await writer.categories();
    const other = categoryFinder(categories)(PRESET_ID.OTHER);
    const moved = await refile(writer, customCategory(categories, id).id, other);
    await writer.deleteCategory(id);
    return moved;
  });
}
