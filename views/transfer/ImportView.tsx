// The preview of a spreadsheet import: what will be added, what will not and why, and the columns.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Callout } from '../../components/Callout';
import { Loading } from '../../components/Loading';
import { Page } from '../../components/Page';
import { ProgressDialog } from '../../components/ProgressDialog';
import { useToast } from '../../components/Toast';
import { useErrorText } from '../../hooks/useErrorText';
import { type PickedSheet, useImportFigures, useImportPlan } from '../../hooks/useImport';
import { useJob } from '../../hooks/useJob';
import { guessRoles } from '../../inventory/spreadsheet/columns';
import type { ImportChoices, ImportPlan } from '../../inventory/spreadsheet/plan';
import { ColumnsCard } from './ColumnsCard';
import { ImportProblems } from './ImportProblems';
import { ImportQuestion } from './ImportQuestion';
import { ImportSummary } from './ImportSummary';

interface Props extends PickedSheet {
  onBack: () => void;
  onImported: () => void;
}

export function ImportView({ fileName, sheet, onBack, onImported }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const job = useJob();
  const errorText = useErrorText();
  const importFigures = useImportFigures();
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    roles: guessRoles(sheet),
    addOwned: false,
  }));
  const planning = useImportPlan(sheet, choices);
  const plan = planning.data;
  const count = plan?.figures.length ?? 0;
  const ready =
    count > 0 &&
    !planning.isFetching &&
    plan?.questions.every(({ kind }) => choices[kind] !== undefined);
  const choose = (change: Partial<ImportChoices>) => setChoices({ ...choices, ...change });

  const confirm = (agreed: ImportPlan) =>
    job.run('import', async (track) => {
      await importFigures(agreed, track);
      toast(t('import.added', { count }));
      onImported();
    });

  return (
    <Page
      title={t('import.title')}
      onBack={onBack}
      working={planning.isPlaceholderData}
      footer={
        <Button
          testID="import-confirm"
          look="primary"
          label={count > 0 ? t('import.confirm', { count }) : t('common.add')}
          disabled={!ready}
          onPress={() => plan && confirm(plan)}
        />
      }
    >
      <Columns
        first={
          plan ? (
            <>
              {plan.needsNameColumn && <Callout hue="amber" text={t('import.needsName')} />}
              {plan.questions.map((question) => (
                <ImportQuestion
                  key={question.kind}
                  question={question}
                  choices={choices}
                  onChoose={choose}
                />
              ))}
              <ImportSummary
                fileName={fileName}
                plan={plan}
                columnsLeftOut={sheet.columns
                  .filter((_, at) => choices.roles[at] === 'leaveOut')
                  .map(({ title }) => title)}
                addOwned={choices.addOwned}
                onAddOwned={(addOwned) => choose({ addOwned })}
              />
              <ImportProblems plan={plan} />
            </>
          ) : planning.isError ? (
            <Callout hue="red" text={errorText(planning.error)} />
          ) : (
            <Loading read={planning} />
          )
        }
        second={
          <ColumnsCard
            sheet={sheet}
            roles={choices.roles}
            onChange={(roles) => choose({ roles })}
          />
        }
      />
      <ProgressDialog job={job} />
    </Page>
  );
}
