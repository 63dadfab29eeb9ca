export { PresetsEditor as default } from '@/components/settings/PresetsEditor';
