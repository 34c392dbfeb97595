import type { IdeaContent } from '../idea';

export const EDUCATION_IDEAS: IdeaContent[] = [
  {
    id: 'help-homework',
    minutes: 30,
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Help someone in your family to study',
      postText: 'Helped with some studying at home.',
      tip: 'Ask them to explain it to you. A hint teaches more than the answer.',
    },
    ja: {
      title: '家族の勉強を見てあげよう',
      postText: '家族の勉強を手伝いました。',
      tip: '「どう考えたの？」と説明してもらいましょう。答えよりヒントのほうが力になります。',
    },
  },
  {
    id: 'donate-books',
    minutes: 20,
    isAtHome: true,
    en: {
      title: 'Pass on books that you have finished',
      postText: 'Sorted out books to donate.',
      tip: 'Libraries and charities each have rules on what they take. Check for notes and bookmarks.',
    },
    ja: {
      title: '読み終えた本を寄付しよう',
      postText: '読み終えた本を、寄付できるようまとめました。',
      tip: '受け付ける本は図書館や団体ごとに違います。書き込みや、はさんだままの紙も確認しましょう。',
    },
  },
  {
    id: 'easy-japanese',
    minutes: 15,
    en: {
      title: 'Explain a notice in easy Japanese',
      postText: 'Explained a local notice in easy Japanese.',
      tip: 'Use short sentences, with one point in each, and drop the honorifics. Add readings to the kanji.',
    },
    ja: {
      title: 'お知らせをやさしい日本語で伝えよう',
      postText: '地域のお知らせを、やさしい日本語で説明しました。',
      tip: '「はっきり、最後まで、短く」がこつです。敬語は控えめにして、漢字にはふりがなを。',
    },
  },
  {
    id: 'teach-skill',
    minutes: 30,
    isChildFriendly: true,
    en: {
      title: 'Teach a friend something you are good at',
      postText: 'Taught a friend something that I am good at.',
      tip: 'Show it once, do it together, then watch them do it.',
    },
    ja: {
      title: '得意なことを誰かに教えよう',
      postText: '自分の得意なことを教えました。',
      tip: 'やって見せて、一緒にやって、最後はひとりでやってもらいましょう。',
    },
  },
  {
    id: 'write-guide',
    minutes: 15,
    isAtHome: true,
    en: {
      title: 'Write a how-to note for the next person',
      postText: 'Wrote a how-to note for the next person.',
      tip: 'Write down what puzzled you on your first day. One picture saves a paragraph.',
    },
    ja: {
      title: '次の人のために手順メモを残そう',
      postText: '次の人のために、手順をメモにまとめました。',
      tip: '自分が最初につまずいた所を書きましょう。写真が1枚あると、ぐっとわかりやすくなります。',
    },
  },
  {
    id: 'language-partner',
    minutes: 30,
    isAtHome: true,
    en: {
      title: 'Chat with a friend who is learning Japanese',
      postText: 'Helped a friend to practise Japanese.',
      tip: 'Wait for them to finish each sentence. Ask first whether they want corrections.',
    },
    ja: {
      title: '日本語を学ぶ友人の話し相手になろう',
      postText: '日本語を勉強中の友人と、会話の練習をしました。',
      tip: '言い終わるまで、ゆっくり待ちましょう。間違いを直してほしいかどうかは、先に聞いておきます。',
    },
  },
  {
    id: 'summer-project',
    minutes: 60,
    months: [7, 8],
    isAtHome: true,
    isChildFriendly: true,
    en: {
      title: 'Help with a summer research project',
      postText: 'Helped with a summer research project at home.',
      tip: 'Start from your child\'s own "why?". Take photos as you go, and leave the writing to them.',
    },
    ja: {
      title: '夏休みの自由研究を応援しよう',
      postText: '夏休みの自由研究を手伝いました。',
      tip: 'わが子の「なんで？」から始めましょう。途中の写真を撮っておき、まとめは本人に任せます。',
    },
  },
  {
    id: 'exam-message',
    minutes: 5,
    months: [12, 1, 2],
    isAtHome: true,
    en: {
      title: 'Encourage someone you know before an exam',
      postText: 'Sent a word of support to someone facing an exam.',
      tip: 'Praise the work that they have done, and add that they need not reply.',
    },
    ja: {
      title: '身近な受験生にエールを送ろう',
      postText: '受験を控えた人に、応援のメッセージを送りました。',
      tip: '「がんばれ」より「がんばってきたね」。「返信はいらないよ」と添えましょう。',
    },
  },
];
