import { defineMessages } from '../defineMessages';

export const thanks = defineMessages({
  en: {
    title: 'Well done!',
    capped: 'It earned 0 points: only your first {{limit}} posts each day earn points.',
    private: 'Saved to your History. Only you can see it.',
    categories: {
      litter: 'Thank you for keeping the streets clean.',
      patrol: 'Thank you for watching over the streets.',
      helping: 'Thank you for lending a hand.',
      environment: 'Thank you for looking after nature.',
      children: 'Thank you for making the children smile.',
      elderly: 'Thank you for being there for them.',
      animals: 'Thank you for caring for the animals.',
      disaster: 'Thank you for being someone to count on.',
      traffic: 'Thank you for getting them across safely.',
      education: 'Thank you for helping someone learn.',
      community: 'Thank you for bringing the town together.',
    },
  },
  ja: {
    title: 'はなまるです！',
    capped: 'ポイントがつくのは1日{{limit}}件までのため、今回は0 ptです。',
    private: '記録に残しました。あなたにだけ表示されます。',
    categories: {
      litter: 'きれいなまちを、ありがとう。',
      patrol: 'まちを見守ってくれて、ありがとう。',
      helping: '手を差しのべてくれて、ありがとう。',
      environment: '自然を守ってくれて、ありがとう。',
      children: '子どもたちに笑顔を、ありがとう。',
      elderly: 'そばに寄り添ってくれて、ありがとう。',
      animals: '小さな命を守ってくれて、ありがとう。',
      disaster: 'もしもの時の支えを、ありがとう。',
      traffic: '安全を見守ってくれて、ありがとう。',
      education: '学びを支えてくれて、ありがとう。',
      community: 'まちをつないでくれて、ありがとう。',
    },
  },
});
