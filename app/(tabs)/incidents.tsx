export { IncidentsScreen as default } from '@/features/incidents/IncidentsScreen';
