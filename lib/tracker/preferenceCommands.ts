import { MAX_PRESETS } from '@/lib/domain/limits';
import type { Preset, Settings } from '@/lib/domain/records';
import { Refusal } from '@/lib/domain/refusal';
import type { Engine } from './engine';

export const presetsFrom = (amounts: readonly number[], newId: () => string): Preset[] =>
  amounts.map((amountMinor, sortOrder) => ({ id: newId(), amountMinor, sortOrder }));

export const preferenceCommands = ({ commit, commitQuietly, newId }: Engine) => ({
  savePresets: (amounts: readonly number[]) =>
    commit((state) => {
      if (amounts.length > MAX_PRESETS) throw new Refusal(`You can have up to ${MAX_PRESETS} presets.`);
      return { ...state, presets: presetsFrom(amounts, newId) };
    }),

  changeSettings: (changes: Partial<Settings>) =>
    commit((state) => ({ ...state, settings: { ...state.settings, ...changes } })),

  stamp: (name: 'lastNotificationSchedule' | 'lastBackupAt') =>
    commitQuietly((state) =>
      // Work that was under way while all data was deleted must not leave a record behind.
      state.missions.length ? { ...state, settings: { ...state.settings, [name]: state.now } } : state,
    ),
});
