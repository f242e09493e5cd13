export { VerificationQueue as default } from '@/components/operator/verification-queue';
