import { defineSymbol } from './categorySymbols';
import type { Illustration } from './illustration';

function drawFlower(x: number, y: number, petalColor: string, centerColor: string): string {
  const petals = [0, 72, 144, 216, 288].map(
    (angle) => `<circle cy="-4.6" r="3.7" fill="${petalColor}" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${x} ${y})">${petals.join('')}<circle r="2.7" fill="${centerColor}"/></g>`;
}

const CANDY = defineSymbol(`<g transform="translate(24 24) rotate(-30)">
<path d="M-8 0L-21-8Q-18 0-21 8ZM8 0L21-8Q18 0 21 8Z" fill="#FFC940" stroke="#FFC940" stroke-width="2"/>
<ellipse rx="12.5" ry="11" fill="#F0588F"/>
<path d="M0 5.5C-8 0-7.5-5.5-3.2-5.5Q-.8-5.5 0-3Q.8-5.5 3.2-5.5C7.5-5.5 8 0 0 5.5Z" fill="#FFF4DE" transform="translate(0 .6)"/></g>`);

const TEA = defineSymbol(`<ellipse cx="24" cy="42" rx="19" ry="4" fill="#9A6844"/>
<path d="M9 20H39C39 34 34 42 24 42S9 34 9 20Z" fill="#4C93E0"/>
<ellipse cx="24" cy="20" rx="15" ry="4.6" fill="#8FD0F5"/>
<ellipse cx="24" cy="20.4" rx="12" ry="3" fill="#B9DD4F"/>
<path d="M16 30h.1M24 33h.1M32 30h.1" stroke="#FFF4DE" stroke-width="4"/>
<path d="M20 12q-2.5-2 0-4.5t0-4.5M28 12q-2.5-2 0-4.5t0-4.5" stroke="#B8B2C6" stroke-width="2"/>`);

const DANGO = defineSymbol(`<g transform="translate(26 22) rotate(42)">
<path d="M0-22V29" stroke="#9A6844" stroke-width="2.6"/>
<circle cy="13.5" r="8.2" fill="#48B36B"/>
<circle r="8.2" fill="#E3B27C"/>
<circle cx="-.7" cy="-.5" r="7.1" fill="#FFF4DE"/>
<circle cy="-13.5" r="8.2" fill="#F0588F"/>
<path d="M-4.8-12q-.8-2.5 1-4.5M-4.5 16q-1-2-.3-4" stroke="#FFFFFF" stroke-width="1.6" opacity="0.7"/></g>`);

const BOUQUET =
  defineSymbol(`<path d="M20 27C10 29 4 26 2 21C9 19 16 21 20 27ZM28 27C38 29 44 26 46 21C39 19 32 21 28 27Z" fill="#48B36B"/>
<path d="M10 20H38L27 38L30 46H18L21 38Z" fill="#E3B27C"/>
<circle cx="24" cy="19" r="8" fill="#2F8A5B"/>
${drawFlower(24, 10, '#FFC940', '#FF9A4D')}${drawFlower(15, 19, '#F0588F', '#FFF4DE')}${drawFlower(33, 19, '#A678DE', '#FFF4DE')}
<path d="M24 37L17 33.5V40.5ZM24 37L31 33.5V40.5Z" fill="#E5483F" stroke="#E5483F" stroke-width="2"/>`);

export const GIFT_BOX =
  defineSymbol(`<rect x="9" y="21" width="30" height="23" rx="3.5" fill="#F0588F"/>
<rect x="6" y="15" width="36" height="9" rx="3" fill="#FFB3CD"/>
<path d="M21 15H27V44H21Z" fill="#FFC940"/>
<path d="M24 15C20 3 10 4 12 11Q14 15 24 15C28 3 38 4 36 11Q34 15 24 15Z" fill="#FFC940"/>
<circle cx="24" cy="14" r="3.2" fill="#F2AE1C"/>`);

/** Returns the picture of the tip preset or point pack at `index`, counted from the smallest. */
export function getGiftSymbol(index: number): Illustration {
  return [CANDY, TEA, DANGO][index] ?? BOUQUET;
}
