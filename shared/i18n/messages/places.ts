import { defineMessages } from '../defineMessages';

export const places = defineMessages({
  en: {
    title: 'Place',
    add: 'Add a place (optional)',
    remove: 'Remove place',
    map: 'Map of {{name}}',
    recent: 'Recent places',
    emptyTitle: 'Where did you help?',
    emptyMessage: 'Your recent places will appear here.',

    search: 'Search places',
    searchPlaceholder: 'Station, town or spot',
    useLabel: 'Use “{{label}}” as the name',
    noResults:
      'No station or town matches. Try kanji, kana or romaji, or use your own name for it.',
    label: 'Name of the spot (optional)',
    labelPlaceholder: 'e.g. Kugenuma Beach',
    labelOnlyHint:
      'To show it on the map, search for a nearby station or town, then name the spot.',
    nameRequired: 'Type the name of a station, town or spot. House numbers are never shown.',
    namesakes: {
      north: '{{name}} (north)',
      south: '{{name}} (south)',
      east: '{{name}} (east)',
      west: '{{name}} (west)',
    },
    regions: {
      hokkaidoTohoku: 'Hokkaido and Tohoku',
      kanto: 'Kanto',
      chubu: 'Chubu',
      kinki: 'Kansai',
      chugokuShikoku: 'Chugoku and Shikoku',
      kyushuOkinawa: 'Kyushu and Okinawa',
    },

    areaPicker: {
      title: 'Choose a town',
      search: 'Search towns',
      searchPlaceholder: 'Town, prefecture or station',
      privacy: 'Only you can see your town. Your exact position never leaves this phone.',
      nearest: 'Nearest to you',
      ownAreas: 'Your area',
      noResultsTitle: 'No town matches',
      noResultsMessage: 'Try kanji, kana or romaji, or a nearby station.',
    },

    useCurrentLocation: 'Use current location',
    locationPrivacy:
      'Only the nearest station or town is shown. Your exact position never leaves this phone.',
    locationFailures: {
      denied: 'Location access is off. You can still search.',
      unavailable: 'Your location could not be found. Try again, or search for a place.',
      distant: 'No station or town is near you. Search for a place, or type its name.',
    },
  },
  ja: {
    title: '場所',
    add: '場所を追加（任意）',
    remove: '場所を削除',
    map: '{{name}}の地図',
    recent: '最近使った場所',
    emptyTitle: 'どこで活動しましたか？',
    emptyMessage: '最近使った場所がここに並びます。',

    search: '場所を検索',
    searchPlaceholder: '駅名・市区町村・場所の名前',
    useLabel: '「{{label}}」を使う',
    noResults: '駅や市区町村は見つかりませんでした。\n入力した名前をそのまま使うこともできます。',
    label: '場所の名前（任意）',
    labelPlaceholder: '例：鵠沼海岸',
    labelOnlyHint: '「藤沢市 長久保公園」のように検索すると、地図に表示できます。',
    nameRequired: '駅・まち・場所の名前を入力してください。番地は表示されません。',
    namesakes: {
      north: '{{name}}（北側）',
      south: '{{name}}（南側）',
      east: '{{name}}（東側）',
      west: '{{name}}（西側）',
    },
    regions: {
      hokkaidoTohoku: '北海道・東北',
      kanto: '関東',
      chubu: '中部',
      kinki: '近畿',
      chugokuShikoku: '中国・四国',
      kyushuOkinawa: '九州・沖縄',
    },

    areaPicker: {
      title: 'まちを選ぶ',
      search: 'まちを検索',
      searchPlaceholder: '市区町村・都道府県・駅名',
      privacy: '選んだまちは、ほかの人には見えません。正確な位置は送信されません。',
      nearest: '現在地の近く',
      ownAreas: 'あなたの地域',
      noResultsTitle: 'まちが見つかりません',
      noResultsMessage: 'ひらがなや、近くの駅名でも探せます。',
    },

    useCurrentLocation: '現在地を使う',
    locationPrivacy: '最寄りの駅や市区町村だけを表示します。\n正確な位置は送信されません。',
    locationFailures: {
      denied: '位置情報がオフです。検索でも選べます。',
      unavailable: '現在地を取得できませんでした。もう一度試すか、場所を検索してください。',
      distant: '近くに駅や市区町村が見つかりません。検索するか、場所の名前を入力してください。',
    },
  },
});
