export { SettingsScreen as default } from '@/components/business/settings-screen';
