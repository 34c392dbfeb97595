import { defineMessages } from '../defineMessages';

export const activityReport = defineMessages({
  en: {
    title: 'Activity report',
    kinds: { month: 'Month', year: 'Year', fiscalYear: 'Fiscal year' },
    chartTitle: 'Hours by category',
    hiddenCount_one: '{{count, number}} hidden activity is left out of this report.',
    hiddenCount_other: '{{count, number}} hidden activities are left out of this report.',
    exportPdf: 'Export PDF',
    exportCsv: 'Export CSV',
    exportFailed: 'The file could not be created. Check your free storage and try again.',

    documentTitle: 'Volunteer activity report',
    selfReported: 'Self-reported',
    selfReportedNote:
      'The member recorded these activities in the Ichizen app. Ichizen has not verified them.',
    displayName: 'Display name',
    period: 'Period',
    issuedOn: 'Issued on',
    signature: 'Full name (signature)',
    confirmation: 'Confirmed by',
    listTitle: 'All activities',
    total: 'Total',
    columns: {
      date: 'Date',
      category: 'Category',
      description: 'Description',
      place: 'Place',
      minutes: 'Minutes',
      points: 'Points',
    },
  },
  ja: {
    title: '活動報告書',
    kinds: { month: '月', year: '年', fiscalYear: '年度' },
    chartTitle: 'カテゴリー別の活動時間',
    hiddenCount_other: '非表示の活動{{count, number}}件は報告書に含まれません。',
    exportPdf: 'PDFを出力',
    exportCsv: 'CSVを出力',
    exportFailed: 'ファイルを作成できませんでした。空き容量を確認して、もう一度お試しください。',

    documentTitle: 'ボランティア活動報告書',
    selfReported: '自己申告',
    selfReportedNote:
      '本書は、本人がIchizenアプリに記録した内容をまとめたものです。Ichizenが活動の事実を証明するものではありません。',
    displayName: '表示名',
    period: '対象期間',
    issuedOn: '作成日',
    signature: '氏名（署名）',
    confirmation: '確認者',
    listTitle: '活動一覧',
    total: '合計',
    columns: {
      date: '活動日',
      category: 'カテゴリー',
      description: '活動内容',
      place: '場所',
      minutes: '時間（分）',
      points: 'ポイント',
    },
  },
});
