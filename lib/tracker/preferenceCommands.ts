import { presetProblems, presetsFrom } from '@/lib/domain/money/presets';
import { refuseProblems } from '@/lib/domain/records/refusal';
import { checkedSettings, type Settings } from '@/lib/domain/records/settings';
import type { Engine } from './engine';

/** As a function it sees the settings as they are at its turn, so two quick taps both count. */
export type SettingChanges = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export const preferenceCommands = ({ commit, keepBooks, newId }: Engine) => ({
  savePresets: (amounts: readonly number[]) =>
    commit((state) => {
      refuseProblems(presetProblems(amounts));
      return { ...state, presets: presetsFrom(amounts, newId) };
    }),

  changeSettings: (changes: SettingChanges) =>
    commit((state) => {
      const changed = typeof changes === 'function' ? changes(state.settings) : changes;
      return { ...state, settings: checkedSettings({ ...state.settings, ...changed }) };
    }),

  setToNow: (name: 'lastNotificationSchedule' | 'lastBackupAt' | 'backupOfferDismissedAt') =>
    keepBooks((state) =>
      // Work that was under way while all data was deleted must not leave a record behind.
      state.missions.length ? { ...state, settings: { ...state.settings, [name]: state.now } } : state,
    ),
});
