import type { ChallengeName } from '../habits/challenges';
import type { Illustration } from './illustration';

/** Repeats `shapes` around the origin. */
function repeatRadially(count: number, shapes: string): string {
  return Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${(index * 360) / count})">${shapes}</g>`,
  ).join('');
}

function transformShapes(transform: string, shapes: string): string {
  return `<g transform="${transform}">${shapes}</g>`;
}

/** A scalloped disc. `layers` are drawn around its centre, within a radius of 37. */
function defineStamp(rimColor: string, backgroundColor: string, layers: string[]): Illustration {
  const rim = repeatRadially(20, `<circle cy="-40" r="7.5" fill="${rimColor}"/>`);
  const disc = `<circle r="41" fill="${rimColor}"/><circle r="39.5" fill="#FFFFFF"/><circle r="37" fill="${backgroundColor}"/>`;
  const shapes = transformShapes('translate(48 48)', rim + disc + layers.join(''));
  return { width: 96, height: 96, shapes };
}

function drawFloret(position: string, color: string): string {
  const petals = repeatRadially(
    4,
    `<rect x=".4" y=".4" width="6.6" height="6.6" rx="2.6" fill="${color}"/>`,
  );
  return transformShapes(
    `translate(${position}) rotate(25)`,
    `${petals}<circle r="1.6" fill="#FFFFFF"/>`,
  );
}

function drawFirework(rayColor: string, sparkColor: string): string {
  return repeatRadially(
    12,
    `<path d="M0-6V-14" stroke="${rayColor}" stroke-width="2.2"/><circle cy="-19" r="1.8" fill="${sparkColor}"/>`,
  );
}

const PETAL = 'M0-1C-9-8-13-16-9-24Q-6-29-3-29L0-24L3-29Q6-29 9-24C13-16 9-8 0-1Z';
const MAPLE_LOBE = '<path d="M0 3C-10-8-7-20 0-32C7-20 10-8 0 3Z"/>';
const MAPLE_LEAF = [
  'scale(1)',
  'rotate(42) scale(.9)',
  'rotate(-42) scale(.9)',
  'rotate(84) scale(.74)',
  'rotate(-84) scale(.74)',
  'rotate(128) scale(.45)',
  'rotate(-128) scale(.45)',
]
  .map((transform) => transformShapes(transform, MAPLE_LOBE))
  .join('');
const FACE =
  '<circle cx="-4.5" r="1.4" fill="#4A3340"/><circle cx="4.5" r="1.4" fill="#4A3340"/><circle cx="-7.5" cy="3.5" r="2" fill="#FF9C9C"/><circle cx="7.5" cy="3.5" r="2" fill="#FF9C9C"/><path d="M-2 3.5q2 2.4 4 0" stroke="#4A3340" stroke-width="1.2"/>';
const YUZU = `<ellipse rx="13" ry="12" fill="#FFC940"/><path d="M0-11C1-18 7-20 12-18C11-12 5-10 0-11Z" fill="#48B36B"/>${transformShapes('translate(0 -2)', FACE)}`;

export const STAMPS: Record<ChallengeName, Illustration> = {
  sunrise: defineStamp('#E5483F', '#FFD9BF', [
    '<circle cx="11" cy="-14" r="13" fill="#E5483F"/>',
    '<path d="M-31 20Q-16 8-9-10H3Q12 9 30 21.6A37 37 0 0 1-31 20Z" fill="#6670E8"/>',
    '<path d="M-9-10H3Q6-3 10 2L4 0L1 5L-4 0L-9 5L-10 0L-15 2Q-11-4-9-10Z" fill="#FFFFFF"/>',
    '<path d="M-28-11h10M-24-16h10M12 16h11M6 21h11" stroke="#FFFFFF" stroke-width="4.5"/>',
  ]),
  snowman: defineStamp('#4C93E0', '#8FD0F5', [
    '<path d="M-28 24Q0 16 28 24A37 37 0 0 1-28 24Z" fill="#C9CEFA"/>',
    '<path d="M-14 10L-25 2M14 10L25 2" stroke="#9A6844" stroke-width="2.4"/>',
    '<g fill="#FFFFFF"><circle cy="15" r="16"/><circle cy="-8" r="13"/><circle cx="-24" cy="-13" r="2"/><circle cx="-16" cy="-25" r="1.6"/><circle cx="23" cy="-17" r="2"/><circle cx="29" cy="-6" r="1.4"/><circle cx="-27" cy="13" r="1.6"/><circle cx="26" cy="14" r="1.6"/></g>',
    '<path d="M-6-20L-1-30L9-27L10-16Z" fill="#4B5599" stroke="#4B5599" stroke-width="2"/>',
    '<path d="M-10 3Q0 8 10 3M6 6L8 15" stroke="#E5483F" stroke-width="5"/>',
    transformShapes('translate(0 -9)', FACE),
  ]),
  dango: defineStamp('#48B36B', '#BFE5B4', [
    transformShapes(
      'rotate(32)',
      `<path d="M0-32V33" stroke="#9A6844" stroke-width="2.8"/><circle cy="15" r="11" fill="#48B36B"/><circle cy="-19" r="11" fill="#FF9CC0"/><circle cy="-2" r="11.5" fill="#FFFFFF"/>`,
    ),
    transformShapes('translate(1 -3) scale(.9)', FACE),
    transformShapes(
      'translate(-20 -13)',
      `${repeatRadially(5, '<circle cy="-4" r="3.2" fill="#F0588F"/>')}<circle r="2" fill="#FFC940"/>`,
    ),
    transformShapes(
      'translate(19 16)',
      `${repeatRadially(4, '<circle cy="-3.6" r="3.2" fill="#FFC940"/>')}<circle r="1.8" fill="#FFFFFF"/>`,
    ),
  ]),
  blossom: defineStamp('#F0588F', '#FFE3EC', [
    repeatRadially(5, `<path d="${PETAL}" fill="#FF9CC0"/>`),
    repeatRadially(
      5,
      '<path d="M0 0V-10" stroke="#FFFFFF" stroke-width="1.6"/><circle cy="-12" r="2" fill="#FFC940"/>',
    ),
    '<circle r="4.5" fill="#F0588F"/>',
    repeatRadially(5, '<circle cy="29" r="1.8" fill="#FFB3CD"/>'),
  ]),
  carp: defineStamp('#25B1A2', '#FFF4DE', [
    '<path d="M-19-22V30" stroke="#9A6844" stroke-width="2.8"/><circle cx="-19" cy="-23" r="4" fill="#FFC940"/>',
    ...[
      ['translate(-16 -9) rotate(-5)', '#4C93E0'],
      ['translate(-16 12) rotate(2) scale(.88)', '#E5483F'],
    ].map(
      ([transform, color]) =>
        `<g transform="${transform}"><path d="M0-6Q18-13 35-4L45-9L41 0L45 9L35 4Q18 13 0 6Z" fill="${color}"/><circle cx="8" cy="-1" r="4" fill="#FFFFFF"/><circle cx="8" cy="-1" r="2" fill="#4A3340"/><path d="M16-6q4 3 0 6q4 3 0 6M23-5q4 2.5 0 5q4 2.5 0 5M30-2.5q3 2.5 0 5" stroke="#FFFFFF" stroke-width="1.5"/></g>`,
    ),
  ]),
  hydrangea: defineStamp('#A678DE', '#FFF4DE', [
    '<path d="M-2 14C-10 6-24 9-27 20C-18 28-6 25-2 14Z" fill="#48B36B"/><path d="M2 14C10 6 24 9 27 20C18 28 6 25 2 14Z" fill="#2F8A5B"/>',
    '<circle cy="-3" r="21" fill="#C9CEFA"/>',
    drawFloret('-8 -17', '#A678DE'),
    drawFloret('8 -17', '#4C93E0'),
    drawFloret('-16 -3', '#6670E8'),
    drawFloret('0 -3', '#F0588F'),
    drawFloret('16 -3', '#A678DE'),
    drawFloret('-8 11', '#A678DE'),
    drawFloret('8 11', '#6670E8'),
    '<path d="M-25-19l-1 4M27-17l-1 4M1-33l-1 4M-31 2l-1 4M32 2l-1 4" stroke="#8FD0F5" stroke-width="2.2"/>',
  ]),
  windChime: defineStamp('#25B1A2', '#8FD0F5', [
    '<path d="M0-36V-24M0-2L3 9" stroke="#4B5599" stroke-width="1.6"/>',
    '<path d="M-14 1A17 17 0 1 1 14 1Z" fill="#FFFFFF"/>',
    '<ellipse cx="-3" cy="-12" rx="6.5" ry="4.2" fill="#E5483F"/><path d="M2-12L10-17Q8-12 10-7Z" fill="#E5483F"/><circle cx="-6" cy="-13" r="1" fill="#FFFFFF"/><path d="M-11-3q3-2.5 5.5 0t5.5 0t5.5 0t5.5 0" stroke="#4C93E0" stroke-width="1.5"/>',
    transformShapes(
      'translate(3 8) rotate(-22)',
      '<rect x="-5" width="10" height="23" rx="2" fill="#FFC940"/><circle cy="16" r="2.4" fill="#F0588F"/>',
    ),
    '<path d="M-28 11q8 4 17 0M-22 19q7 3 14 0M20 5q5 2 10-1" stroke="#FFFFFF" stroke-width="2.2"/>',
  ]),
  fireworks: defineStamp('#F0588F', '#4B5599', [
    transformShapes('translate(-8 -9) scale(1.05)', drawFirework('#FFC940', '#FF9CC0')),
    transformShapes('translate(17 15) scale(.58)', drawFirework('#8FD0F5', '#FFFFFF')),
    '<path d="M-8 18v4M-8 27v4" stroke="#FFC940" stroke-width="2"/>',
    '<g fill="#FFFFFF"><circle cx="-8" cy="-9" r="2.4"/><circle cx="23" cy="-15" r="1.5"/><circle cx="29" cy="-5" r="1"/><circle cx="-22" cy="20" r="1.4"/></g>',
  ]),
  moon: defineStamp('#F2AE1C', '#4B5599', [
    '<circle cx="5" cy="-7" r="23" fill="#FFC940"/>',
    '<path d="M-28 24Q0 14 28 24A37 37 0 0 1-28 24Z" fill="#2F8A5B"/>',
    '<g fill="#FFFFFF"><ellipse cx="-9" cy="17" rx="13" ry="10"/><circle cx="-22" cy="19" r="3.6"/><ellipse cx="-2" cy="5" rx="10.5" ry="9"/></g>',
    '<path d="M-6-2L-9-14M2-2L4-14" stroke="#FFFFFF" stroke-width="6"/><path d="M-7-6L-9-13M2.7-6L4-13" stroke="#FFB3CD" stroke-width="2.2"/>',
    transformShapes('translate(-2 4) scale(.85)', FACE),
    '<g fill="#FFF4DE"><circle cx="14" cy="17" r="3.3"/><circle cx="21" cy="17" r="3.3"/><circle cx="17.5" cy="11.5" r="3.3"/></g><path d="M10 21.5H25M14 24.5H21" stroke="#E3B27C" stroke-width="3"/>',
  ]),
  persimmon: defineStamp('#F08633', '#FFF4DE', [
    '<rect x="-24" y="-15" width="48" height="40" rx="19" fill="#FF9A4D"/>',
    '<path d="M0-16Q-10-22-18-14Q-12-9-6-11Q-4-5 0-4Q4-5 6-11Q12-9 18-14Q10-22 0-16Z" fill="#2F8A5B"/>',
    '<path d="M0-15Q0-22 4-25" stroke="#9A6844" stroke-width="3.4"/><path d="M-18 0q1-4 4-6" stroke="#FFD9BF" stroke-width="2.4"/>',
    transformShapes('translate(0 6) scale(1.5)', FACE),
  ]),
  maple: defineStamp('#9A6844', '#FFD9BF', [
    `<g transform="translate(-2 4) rotate(-12)"><g fill="#E5483F">${MAPLE_LEAF}</g><path d="M0 24V-18M0 0L12-13M0 0L-12-13M0 0L14-1.5M0 0L-14-1.5" stroke="#C93A34" stroke-width="1.8"/></g>`,
    `<g transform="translate(18 21) rotate(30) scale(.33)" fill="#F2AE1C">${MAPLE_LEAF}</g>`,
    `<g transform="translate(-14 25) rotate(-40) scale(.24)" fill="#F08633">${MAPLE_LEAF}</g>`,
  ]),
  yuzu: defineStamp('#6670E8', '#C9CEFA', [
    '<path d="M-16-19q-3-3 0-6M-3-23q-3-4 0-8M19-14q-3-4 0-8" stroke="#FFFFFF" stroke-width="2.6"/>',
    '<ellipse cy="7" rx="27" ry="7" fill="#8FD0F5"/>',
    transformShapes('translate(-9 -1) rotate(-8)', YUZU),
    transformShapes('translate(14 2) rotate(10) scale(.75)', YUZU),
    '<path d="M-27 7Q0 14 27 7L23 25Q0 34-23 25Z" fill="#E3B27C"/><path d="M-24 19Q0 27 24 19" stroke="#9A6844" stroke-width="2.4"/>',
  ]),
};
