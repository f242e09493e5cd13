export { InboxScreen as default } from '@/components/support/inbox-screen';
