export { redirectSystemPath } from '@/navigation/externalLinks';
