export { EditScreen as default } from '@/components/reminder-form/EditScreen';
