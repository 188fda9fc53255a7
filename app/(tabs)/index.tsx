export { RemindersScreen as default } from '@/components/home/RemindersScreen';
