export interface MinimumWage {
  yen: number;
  effectiveFrom: string;
}

// Hourly regional minimum wages (地域別最低賃金) for fiscal 2026. The figures are those of the Ministry
// of Health, Labour and Welfare, read from third-party copies. They are revised from October each
// year. In JIS X 0401 order: the prefecture code is the array index plus one.
const MINIMUM_WAGES: readonly MinimumWage[] = [
  { yen: 1131, effectiveFrom: '2026-10-01' }, // Hokkaido
  { yen: 1090, effectiveFrom: '2026-10-29' }, // Aomori
  { yen: 1090, effectiveFrom: '2026-12-01' }, // Iwate
  { yen: 1098, effectiveFrom: '2026-10-01' }, // Miyagi
  { yen: 1090, effectiveFrom: '2026-10-14' }, // Akita
  { yen: 1092, effectiveFrom: '2026-10-30' }, // Yamagata
  { yen: 1094, effectiveFrom: '2026-10-16' }, // Fukushima
  { yen: 1136, effectiveFrom: '2026-10-18' }, // Ibaraki
  { yen: 1125, effectiveFrom: '2026-10-01' }, // Tochigi
  { yen: 1120, effectiveFrom: '2026-10-03' }, // Gunma
  { yen: 1196, effectiveFrom: '2026-10-01' }, // Saitama
  { yen: 1195, effectiveFrom: '2026-10-01' }, // Chiba
  { yen: 1280, effectiveFrom: '2026-10-01' }, // Tokyo
  { yen: 1279, effectiveFrom: '2026-10-01' }, // Kanagawa
  { yen: 1108, effectiveFrom: '2026-10-01' }, // Niigata
  { yen: 1119, effectiveFrom: '2026-10-01' }, // Toyama
  { yen: 1113, effectiveFrom: '2026-10-03' }, // Ishikawa
  { yen: 1112, effectiveFrom: '2026-10-04' }, // Fukui
  { yen: 1113, effectiveFrom: '2026-11-01' }, // Yamanashi
  { yen: 1117, effectiveFrom: '2026-10-02' }, // Nagano
  { yen: 1121, effectiveFrom: '2026-10-01' }, // Gifu
  { yen: 1154, effectiveFrom: '2026-10-15' }, // Shizuoka
  { yen: 1195, effectiveFrom: '2026-10-01' }, // Aichi
  { yen: 1143, effectiveFrom: '2026-10-01' }, // Mie
  { yen: 1136, effectiveFrom: '2026-10-03' }, // Shiga
  { yen: 1180, effectiveFrom: '2026-11-16' }, // Kyoto
  { yen: 1231, effectiveFrom: '2026-10-01' }, // Osaka
  { yen: 1172, effectiveFrom: '2026-10-01' }, // Hyogo
  { yen: 1107, effectiveFrom: '2026-10-04' }, // Nara
  { yen: 1101, effectiveFrom: '2026-10-03' }, // Wakayama
  { yen: 1090, effectiveFrom: '2026-10-03' }, // Tottori
  { yen: 1092, effectiveFrom: '2026-10-10' }, // Shimane
  { yen: 1104, effectiveFrom: '2026-10-02' }, // Okayama
  { yen: 1141, effectiveFrom: '2026-10-11' }, // Hiroshima
  { yen: 1101, effectiveFrom: '2026-10-08' }, // Yamaguchi
  { yen: 1103, effectiveFrom: '2026-11-01' }, // Tokushima
  { yen: 1092, effectiveFrom: '2026-10-01' }, // Kagawa
  { yen: 1093, effectiveFrom: '2026-11-01' }, // Ehime
  { yen: 1086, effectiveFrom: '2026-10-29' }, // Kochi
  { yen: 1114, effectiveFrom: '2026-10-04' }, // Fukuoka
  { yen: 1095, effectiveFrom: '2026-11-15' }, // Saga
  { yen: 1087, effectiveFrom: '2026-11-02' }, // Nagasaki
  { yen: 1092, effectiveFrom: '2026-12-01' }, // Kumamoto
  { yen: 1096, effectiveFrom: '2026-11-01' }, // Oita
  { yen: 1085, effectiveFrom: '2026-10-24' }, // Miyazaki
  { yen: 1090, effectiveFrom: '2026-10-25' }, // Kagoshima
  { yen: 1086, effectiveFrom: '2026-12-02' }, // Okinawa
];

export function getMinimumWage(prefecture: number): MinimumWage {
  const minimumWage = MINIMUM_WAGES[prefecture - 1];
  if (!minimumWage) throw new RangeError(`prefecture must be 1-47, received ${prefecture}`);
  return minimumWage;
}
