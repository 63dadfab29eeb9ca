import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Coins from 'lucide-react-native/icons/coins';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import { Card, Section } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useLocale';
import { useMission, useTrackerState } from '@/hooks/useTracker';
import { counted, isolated } from '@/lib/domain/text/text';

export function MissionSettings() {
  const { name, targetMinor, currency, deadlineAt, status } = useMission();
  const presets = useTrackerState((state) => state.presets);
  const pastCount = useTrackerState((state) => state.missions.length - 1);
  const format = useFormat();

  return (
    <Section title="Mission">
      <Card flush>
        <ActionRow
          testID="edit-mission"
          glyph={Pencil}
          label="Edit mission"
          amount={format.money(targetMinor, currency)}
          hint={`${isolated(name)}, by ${format.date(deadlineAt)}`}
          onPress={() => router.navigate('/mission/edit')}
        />
        {status === 'missed' && (
          <ActionRow
            glyph={Timer}
            label="Extend deadline"
            hint="Makes this mission active again"
            onPress={() => router.navigate('/mission/edit?extend=1')}
          />
        )}
        <ActionRow
          testID="edit-presets"
          glyph={Coins}
          label="Presets"
          hint={presets.map(({ amountMinor }) => format.figure(amountMinor, currency)).join(' · ') || 'None'}
          onPress={() => router.navigate('/presets')}
        />
        <ActionRow
          testID="new-mission"
          glyph={Flag}
          label="Start new mission"
          hint="Ends this one. Its entries stay in History."
          onPress={() => router.navigate('/mission/new')}
        />
        {pastCount > 0 && (
          <ActionRow
            testID="past-missions"
            glyph={Archive}
            label="Past missions"
            hint={counted(pastCount, 'mission')}
            onPress={() => router.navigate('/past-missions')}
          />
        )}
      </Card>
    </Section>
  );
}
