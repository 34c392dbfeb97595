import type { ErrorCode } from '@/domain/api/errors';
import { defineMessages } from '../defineMessages';

export const errors = defineMessages<Record<ErrorCode, string>>({
  en: {
    offline: 'You are offline. Reconnect and try again.',
    unreachable: 'We could not reach Ichizen. Check your connection and try again.',

    internal: 'Something went wrong on our side. Please try again.',
    'invalid-input': 'Some of the details are not valid. Check them and try again.',
    'rate-limited': 'You have reached the limit for now. Please try again later.',
    'id-conflict': 'This could not be saved. Please start again.',
    'provider-unavailable': 'This service is unavailable right now. Please try again later.',

    unauthenticated: 'We could not confirm your sign-in. Restart the app and try again.',
    'permission-denied': 'You do not have permission to do that.',
    'profile-required': 'Set up your profile first.',
    'email-required': 'Verify your e-mail address first.',
    'account-suspended': 'Your account is suspended.',
    'account-deleted': 'This account has been deleted.',

    'photo-invalid': 'That file could not be read as a photo. Choose another one.',
    'photo-too-large': 'That photo is too large. Choose one of up to 5 MB and 25 megapixels.',
    'photo-missing': 'A photo is no longer available. Add it again.',

    'post-unavailable': 'This activity is no longer available.',
    'activity-date-out-of-range': 'Choose today or one of the 7 days before it.',
    'queued-post-expired': 'This post has waited over 30 days. Choose a new date to send it.',
    'self-like': 'You cannot like your own activity.',
    'comment-unavailable': 'This comment is no longer available.',
    blocked: 'You cannot interact with this person.',
  },
  ja: {
    offline: 'オフラインです。接続してからもう一度お試しください。',
    unreachable: 'サーバーに接続できませんでした。通信状況を確認して、もう一度お試しください。',

    internal: '問題が発生しました。もう一度お試しください。',
    'invalid-input': '入力内容に誤りがあります。確認してもう一度お試しください。',
    'rate-limited': '回数の上限に達しました。時間をおいてお試しください。',
    'id-conflict': '保存できませんでした。最初からやり直してください。',
    'provider-unavailable': '現在この機能はご利用いただけません。時間をおいてお試しください。',

    unauthenticated: 'ログイン状態を確認できませんでした。アプリを再起動してください。',
    'permission-denied': 'この操作を行う権限がありません。',
    'profile-required': '先にプロフィールを設定してください。',
    'email-required': '先にメールアドレスを認証してください。',
    'account-suspended': 'このアカウントは利用停止中です。',
    'account-deleted': 'このアカウントは削除されました。',

    'photo-invalid': '写真として読み込めないファイルです。別の写真を選んでください。',
    'photo-too-large': '写真が大きすぎます。5MB・2,500万画素までの写真を選んでください。',
    'photo-missing': '写真が見つかりません。もう一度追加してください。',

    'post-unavailable': 'この活動は表示できなくなりました。',
    'activity-date-out-of-range': '今日から7日前までの日付を選んでください。',
    'queued-post-expired': '作成から30日を過ぎています。日付を選び直して送信してください。',
    'self-like': '自分の活動にはいいねできません。',
    'comment-unavailable': 'このコメントは表示できなくなりました。',
    blocked: 'このユーザーとはやりとりできません。',
  },
});
