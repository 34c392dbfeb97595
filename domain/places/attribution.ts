import licences from './data/licences.json';

/** The sources require these exact notices, beside the name of the publisher who processed the data. */
export const PLACE_ATTRIBUTIONS = [
  '「アドレス・ベース・レジストリ」（デジタル庁）（https://www.digital.go.jp/）を加工して作成',
  '「国土数値情報（鉄道データ、行政区域データ）」（国土交通省）（https://nlftp.mlit.go.jp/ksj/）を加工して作成',
];

/** The app must show each text in full. */
export const PLACE_LICENCES: { title: string; text: string }[] = licences;
