import { defineMessages } from '../define';

export const reviewInviteMessages = defineMessages({
  title: { en: 'How was it?', ar: 'ما رأيك في مشترياتك؟' },
  reward: { en: 'Review it for {points}', ar: 'قيّمه واكسب {points}' },
});
