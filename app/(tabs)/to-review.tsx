export { ToReviewScreen as default } from '@/features/to-review/ToReviewScreen';
