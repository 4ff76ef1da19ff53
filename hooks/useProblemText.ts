// Puts what is wrong with something typed into the collector's language.
import { useTranslation } from 'react-i18next';

import { CATEGORY_NAME_LIMIT, categoryNameProblem } from '../inventory/categories';
import type { FieldProblem } from '../inventory/schema';
import { useCategories } from './useCollection';
import { useFormat } from './useLocale';

export function useProblemText() {
  const { t } = useTranslation();
  const format = useFormat();
  return (problem: FieldProblem | 'taken', limit = 0) =>
    t(`problem.${problem}`, {
      limit,
      example: `14${format.marks.decimal}95`,
      most: format.money('9999999.99'),
    });
}

/** Gives what is wrong with a category's name, or null. */
export function useCategoryNameCheck() {
  const { categories } = useCategories();
  const problemText = useProblemText();
  return (name: string, ownId?: string) => {
    const problem = categoryNameProblem(categories, name, ownId);
    return problem && problemText(problem, CATEGORY_NAME_LIMIT);
  };
}
