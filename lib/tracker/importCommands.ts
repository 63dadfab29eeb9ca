import { checkedEntry } from '@/lib/domain/entries/entry';
import type { ImportChoices } from '@/lib/domain/files/csvRows';
import type { CsvTable } from '@/lib/domain/files/csvTable';
import { refuseOversizedTotal, requireMission } from '@/lib/domain/missions/books';
import { dateProblem } from '@/lib/domain/records/checks';
import { refuseProblems } from '@/lib/domain/records/refusal';
import type { Format } from '@/lib/domain/text/format';
import { startOfDate } from '@/lib/domain/time/calendar';
import type { EntryRepository } from '@/lib/storage/entries';
import type { Engine } from './engine';
import { type TrackerState, withMission } from './state';

interface ImportRequest {
  table: CsvTable;
  choices: ImportChoices;
  format: Format;
}

async function planFor(
  { table, choices, format }: ImportRequest,
  { missions, now }: TrackerState,
  entries: EntryRepository,
) {
  const { planImport } = await import('@/lib/domain/files/importPlan');
  return planImport(table, choices, { missions, entries: await entries.list() }, format, now);
}

export const importCommands = ({ commit, query, newId }: Engine) => ({
  previewImport: (request: ImportRequest) => query(({ entries }, state) => planFor(request, state, entries)),

  importEntries: (request: ImportRequest) =>
    commit(async (state, entries) => {
      const { now } = state;
      const mission = requireMission(state);
      const { added, early } = await planFor(request, state, entries);
      await entries.save(
        added
          .sort((a, b) => a.occurredAt - b.occurredAt)
          .map((row) => checkedEntry({ id: newId(), ...row, createdAt: now, updatedAt: now })),
      );

      const grown = new Set(added.map(({ missionId }) => missionId));
      const reread = [...(await entries.ledgers())].filter(([missionId]) => grown.has(missionId));
      const imported = {
        ...state,
        ledgers: new Map([...state.ledgers, ...reread]),
        lastEntry: await entries.last(),
      };
      refuseOversizedTotal(imported, mission.currency, 'amount');
      if (!request.choices.movesStartBack || early.count === 0) return imported;
      const startAt = startOfDate(early.firstAt);
      refuseProblems({ start: dateProblem(startAt) });
      return withMission(imported, { ...mission, startAt, updatedAt: now });
    }),
});
