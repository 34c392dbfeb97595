/** Each pair is an old or variant form, then the form that replaces it. */
const VARIANT_PAIRS = `
  﨑崎 嵜崎 碕崎 髙高 德徳 濱浜 濵浜 澤沢 邊辺 邉辺 嶋島 嶌島 龍竜 瀧滝 檜桧 條条 國国 廣広 縣県 區区
  驛駅 竈釜 竃釜 鹽塩 櫻桜 舘館 冨富 曾曽 會会 學学 藏蔵 寶宝 萬万 惠恵 榮栄 圓円 壽寿 豐豊 黑黒 橫横
  瀨瀬 淺浅 戶戸 關関 兒児 繩縄 靜静 靑青 淸清 彌弥 龜亀 藪薮 籠篭 嶽岳 諫諌 檮梼 鰺鯵 鶯鴬 螢蛍 壺壷
  頸頚 渕淵 祗祇 鷗鴎 來来 與与 眞真 圖図 團団 臺台 樂楽 發発 鐵鉄 齋斎 齊斉 峯峰 埜野 槇槙 莊荘 獨独
  舊旧 當当 內内 溫温 鄕郷 𠮷吉 稻稲 兩両 氣気 藝芸 澁渋 檢検 圀国 禮礼 靈霊 爲為
`;

const STANDARD_FORMS = new Map(
  VARIANT_PAIRS.trim()
    .split(/\s+/)
    .map((pair) => {
      const [variant = '', standardForm = ''] = Array.from(pair);
      return [variant, standardForm];
    }),
);

export function replaceKanjiVariants(text: string): string {
  return Array.from(text, (character) => STANDARD_FORMS.get(character) ?? character).join('');
}
