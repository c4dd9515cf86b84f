export { CreditHistoryScreen as default } from '@/features/plan/CreditHistoryScreen';
