import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ExportButton } from '@/components/intel/ExportButton';
import { SourceBreakdown } from '@/components/intel/SourceBreakdown';
import { StatTiles } from '@/components/intel/StatTiles';
import { WeekChart } from '@/components/intel/WeekChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle, TabPage } from '@/components/ui/Page';
import { useProgress, useTrackerState } from '@/hooks/useTracker';
import { entryCount } from '@/lib/domain/missions/books';

export default function IntelScreen() {
  const missionHasEntries = useProgress().ledger.instants.length > 0;
  const anyEntries = useTrackerState((state) => entryCount(state) > 0);

  return (
    <TabPage>
      <PageTitle>Intel</PageTitle>
      {!missionHasEntries && (
        <EmptyState
          glyph={ChartColumn}
          title="Log income to see intel"
          hint="Your week, best day and projected finish will show here."
        />
      )}
      {anyEntries && <WeekChart />}
      {missionHasEntries && <StatTiles />}
      {anyEntries && <SourceBreakdown />}
      {anyEntries && <ExportButton />}
    </TabPage>
  );
}
