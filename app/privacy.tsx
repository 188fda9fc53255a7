export { PrivacyNotice as default } from '@/components/settings/PrivacyNotice';
