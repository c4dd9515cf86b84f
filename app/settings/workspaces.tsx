export { WorkspacesScreen as default } from '@/features/account/WorkspacesScreen';
