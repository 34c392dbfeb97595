import type { Illustration } from './illustration';

const SPARKLE_PATH = 'M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z';

/** Its pale disc separates it from the gold card. */
export const TROPHY: Illustration = {
  width: 96,
  height: 96,
  shapes: `<circle cx="48" cy="48" r="47" fill="#FFFFFF" opacity="0.8"/>
<ellipse cx="48" cy="80" rx="24" ry="3" fill="#4A3340" opacity="0.1"/>
<path d="M31 28H20C19 41 26 47 35 48M65 28H76C77 41 70 47 61 48" stroke="#FF9A4D" stroke-width="5"/>
<path d="M44 54H52L55 69H41Z" fill="#FF9A4D"/>
<path d="M29 21H67V35C67 49 59 58 48 58S29 49 29 35Z" fill="#FFC940"/>
<rect x="26" y="17" width="44" height="7" rx="3.5" fill="#FFB02E"/>
<path d="M48 47C38 40 38 32 44 32Q47 32 48 35Q49 32 52 32C58 32 58 40 48 47Z" fill="#F0588F"/>
<rect x="32" y="67" width="32" height="13" rx="4" fill="#4F5AA8"/>
<rect x="41" y="71.5" width="14" height="4" rx="2" fill="#FFF4DE"/>
<path d="${SPARKLE_PATH}" transform="translate(77 60) scale(0.9)" fill="#F0588F"/>
<path d="${SPARKLE_PATH}" transform="translate(19 59) scale(0.65)" fill="#FFB02E"/>`,
};
