import type { Category } from '../posts/categories';
import type { Illustration } from './illustration';

export function defineSymbol(shapes: string): Illustration {
  return { width: 48, height: 48, shapes };
}

export const CATEGORY_SYMBOLS: Record<Category, Illustration> = {
  litter: defineSymbol(
    '<g transform="translate(19 11) scale(0.95)"><path d="M-3 2L-9-6H9L3 2C16 8 20 22 17 30Q0 37-17 30C-20 22-16 8-3 2Z" fill="#8FD0F5"/><path d="M-4 2h8" stroke="#4C93E0" stroke-width="3"/><path d="M-10 15q-3 5-2 10" stroke="#FFFFFF" stroke-width="2.2"/></g><path d="M35 6L36 32M35 6L44 31" stroke="#8F8AA3" stroke-width="2.4"/><g transform="translate(40 36) rotate(-8) scale(0.85)"><rect x="-4.5" y="-7" width="9" height="14" rx="2.5" fill="#E5483F"/><rect x="-4.5" y="-2" width="9" height="4" fill="#FFFFFF"/></g>',
  ),
  patrol: defineSymbol(
    '<path d="M20 19L31 3Q44 6 46 19L29 29Z" fill="#FFC940"/><g transform="translate(14 34) rotate(-43) scale(1.3)"><rect x="-8" y="-3.5" width="16" height="7" rx="2.5" fill="#6670E8"/><path d="M6-3.5L13-7V7L6 3.5Z" fill="#8F8AA3"/></g>',
  ),
  helping: defineSymbol(
    '<path d="M24 20V39q0 5-5 5q-3 0-4-3" stroke="#9A6844" stroke-width="2.8"/><g transform="translate(24 25) scale(.52 .8)"><path d="M-42 0C-38-32 38-32 42 0Q31-7 21 0Q10-7 0 0Q-10-7-21 0Q-31-7-42 0Z" fill="#F0588F"/><path d="M-21 0Q-17-20 0-24Q17-20 21 0Q10-7 0 0Q-10-7-21 0Z" fill="#FFFFFF" opacity="0.35"/><path d="M0-24v-3" stroke="#9A6844" stroke-width="3"/></g><path transform="translate(38 35) scale(0.9)" d="M0-5C4 0 4 4 0 4S-4 0 0-5Z" fill="#8FD0F5"/>',
  ),
  environment: defineSymbol(
    '<g transform="translate(23 41)"><path d="M0 0V-24" stroke="#2F8A5B" stroke-width="3.2"/><path d="M0-20C0-34 10-38 20-36C20-24 12-19 0-20Z" fill="#48B36B"/><path d="M0-13C-1-25-9-28-18-26C-18-16-10-12 0-13Z" fill="#B9DD4F"/><path d="M-16 3Q0-12 16 3Z" fill="#9A6844"/></g>',
  ),
  children: defineSymbol(
    '<path d="M17 28Q20 38 24 45M33 30Q28 38 24 45" stroke="#8F8AA3" stroke-width="1.3"/><ellipse cx="33" cy="20" rx="10" ry="11.5" fill="#FFC940"/><ellipse cx="17" cy="16" rx="11.5" ry="13" fill="#E5483F"/><path d="M11 13q1-4 5-5" stroke="#FFFFFF" stroke-width="2"/>',
  ),
  elderly: defineSymbol(
    '<g transform="translate(24 107)"><circle cx="0" cy="-99" r="7" fill="#8F8AA3"/><circle cx="0" cy="-79" r="17.5" fill="#FFD9BF"/><path d="M-18-77C-21-104 21-104 18-78Q8-82 2-91Q-6-81-18-77Z" fill="#B8B2C6"/><path d="M-9-76q2.5-3.5 5 0M4-76q2.5-3.5 5 0M-3-69.5q3 3.400 6 0" stroke="#4A3340" stroke-width="1.6"/><path d="M-1.5-77a5 5 0 1 0 0 .1h3a5 5 0 1 0 0-.1" stroke="#A678DE" stroke-width="1.3"/><ellipse cx="-11" cy="-70" rx="3" ry="2" fill="#FF9C9C"/><ellipse cx="11" cy="-70" rx="3" ry="2" fill="#FF9C9C"/></g>',
  ),
  animals: defineSymbol(
    '<g transform="translate(24 28) scale(1.25)"><path d="M-14-3L-13-18L-3-11ZM14-3L13-18L3-11Z" fill="#FF9A4D"/><ellipse cx="0" cy="0" rx="15.5" ry="13" fill="#FF9A4D"/><path d="M0-5L11 9Q0 17-11 9Z" fill="#FFF4DE"/><ellipse cx="-6.5" cy="-1" rx="1.6" ry="2.1" fill="#4A3340"/><ellipse cx="6.5" cy="-1" rx="1.6" ry="2.1" fill="#4A3340"/><circle cx="0" cy="3" r="1.5" fill="#F0588F"/><path d="M-4 6q2 2.5 4-.5q2 3 4 .5" stroke="#4A3340" stroke-width="1.1"/></g>',
  ),
  disaster: defineSymbol(
    '<g transform="translate(24 26) scale(1.2)"><rect x="-17" y="-13" width="34" height="26" rx="3.5" fill="#E3B27C"/><rect x="-3.5" y="-13" width="7" height="7" fill="#FFF4DE"/><path transform="translate(0 4) scale(0.7)" d="M0 7C-12-1-8-10-3-8Q-1-7 0-5Q1-7 3-8C8-10 12-1 0 7Z" fill="#E5483F"/></g>',
  ),
  traffic: defineSymbol(
    '<g transform="translate(7 39) rotate(6) scale(0.88)"><path d="M0 8V-40" stroke="#9A6844" stroke-width="2.8"/><path d="M1-40Q10-44 18-40T35-40V-15Q26-11 18-15T1-15Z" fill="#FFC940"/><path transform="translate(18 -27) scale(0.8)" d="M0 7C-12-1-8-10-3-8Q-1-7 0-5Q1-7 3-8C8-10 12-1 0 7Z" fill="#E5483F"/></g>',
  ),
  education: defineSymbol(
    '<g transform="translate(24 27) scale(1.25)"><path d="M0 10Q-8 5-18 7V-10Q-8-12 0-7Q8-12 18-10V7Q8 5 0 10Z" fill="#4C93E0"/><path d="M0 7Q-7 2-15.5 4V-12Q-7-14 0-9Q7-14 15.5-12V4Q7 2 0 7Z" fill="#FFF4DE"/><path d="M0-8V6M-11-7l7 1M-11-2l7 1M11-7l-7 1M11-2l-7 1" stroke="#E3B27C" stroke-width="1.2"/></g>',
  ),
  community: defineSymbol(
    '<g transform="translate(24 24) scale(1.65)"><rect x="-4.5" y="-13" width="9" height="26" rx="1.5" fill="#9A6844"/><ellipse cx="0" cy="0" rx="9.5" ry="11" fill="#E5483F"/><path d="M-7-5H7M-8.5 0H8.5M-7 5H7" stroke="#FFFFFF" stroke-opacity="0.53" stroke-width="1"/></g>',
  ),
};
