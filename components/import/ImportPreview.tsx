import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Field';
import { goToTab } from '@/components/ui/navigation';
import { Page, PageTitle } from '@/components/ui/Page';
import { showToast } from '@/components/ui/Toast';
import { useSlowAction } from '@/hooks/useAction';
import { useTypingFormat } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useTracker } from '@/hooks/useTracker';
import type { ImportChoices } from '@/lib/domain/files/csvRows';
import type { CsvTable } from '@/lib/domain/files/csvTable';
import { countedEntries } from '@/lib/domain/text/text';
import { explainFailure } from '@/lib/tracker/failures';
import { ImportQuestions } from './ImportQuestions';
import { ImportRows } from './ImportRows';
import { ImportSummary } from './ImportSummary';

export function ImportPreview({ table }: { table: CsvTable }) {
  const tracker = useTracker();
  const format = useTypingFormat();
  const { busy, run } = useSlowAction();
  const [choices, setChoices] = useState<ImportChoices>({});
  const { answer, error } = useQuery('Previewing an import', JSON.stringify(choices), async () => ({
    choices,
    plan: await tracker.previewImport({ table, choices, format }),
  }));
  const isFresh = dequal(answer?.choices, choices);
  const count = answer?.plan.added.length ?? 0;

  async function importAndLeave() {
    await tracker.importEntries({ table, choices, format });
    goToTab('/');
    showToast(`Imported ${countedEntries(count)}.`);
  }

  const footer = (
    <Button
      large
      testID="import-save"
      label={count ? `Import ${countedEntries(count)}` : 'Import'}
      busy={busy || !(isFresh || error)}
      disabled={!isFresh || count === 0}
      onPress={() => run(importAndLeave)}
    />
  );
  return (
    <Page footer={footer}>
      <PageTitle back>Import CSV</PageTitle>
      {error !== undefined && <Problem>{explainFailure(error, 'This file could not be previewed.')}</Problem>}
      {answer && (
        <>
          <ImportSummary plan={answer.plan} />
          <ImportQuestions
            table={table}
            plan={answer.plan}
            choices={choices}
            onChoose={(chosen) => setChoices({ ...choices, ...chosen })}
          />
          <ImportRows plan={answer.plan} />
        </>
      )}
    </Page>
  );
}
