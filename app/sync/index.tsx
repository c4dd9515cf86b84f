export { SyncStatusScreen as default } from '@/features/sync/status/SyncStatusScreen';
