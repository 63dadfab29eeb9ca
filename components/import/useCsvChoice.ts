import { router } from 'expo-router';
import { create } from 'zustand';
import { failureOf, useSlowAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useTracker';
import type { CsvTable } from '@/lib/domain/files/csvTable';

/** The file on its way from the picker to the preview. It is too large for an address. */
export const useChosenCsv = create<CsvTable | null>(() => null);

export function useCsvChoice() {
  const { dataFiles } = useServices();
  const { busy, run } = useSlowAction();

  async function chooseAndPreview() {
    const table = await dataFiles.chooseCsv();
    useChosenCsv.setState(table, true);
    if (table) router.navigate('/import');
  }

  return {
    busy,
    choose: () => run(chooseAndPreview, failureOf('Reading a CSV file', 'That file could not be read.')),
  };
}
