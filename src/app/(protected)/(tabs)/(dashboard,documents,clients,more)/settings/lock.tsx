export { LockSettingsScreen as default } from '@/features/lock/screens/lock-settings-screen';
