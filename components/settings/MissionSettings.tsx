import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import { Card, Section } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useLocale';
import { useMission, useTrackerState } from '@/hooks/useTracker';

export function MissionSettings() {
  const { name, targetMinor, currency, deadlineAt, status } = useMission();
  const presets = useTrackerState((state) => state.presets);
  const format = useFormat();

  return (
    <Section title="Mission">
      <Card flush>
        <ActionRow
          testID="edit-mission"
          glyph={Pencil}
          label="Edit mission"
          hint={`${name} · ${format.money(targetMinor, currency)} by ${format.date(deadlineAt)}`}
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
      </Card>
    </Section>
  );
}
