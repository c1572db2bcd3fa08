/** Each fits the 32 bytes of a Wi-Fi name. */
export const AWKWARD_NAMES = [
  '__proto__',
  'constructor',
  '<img src=x onerror=alert(1)>',
  `'); drop table flows;--"%_`,
  '=1+1,"@A1"',
  '\u202eשלום مرحبا',
];
