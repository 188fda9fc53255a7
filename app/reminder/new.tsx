export { CreateScreen as default } from '@/components/reminder-form/CreateScreen';
