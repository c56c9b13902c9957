import { defineMessages } from '@/locales/defineMessages';

export const search = defineMessages({
  en: {
    views: { list: 'List', map: 'Map' },
    prefecture: 'Prefecture',
    ownArea: 'My search area',
    date: 'Date',
    anyDate: 'Any',
    minWage: {
      label: 'Minimum hourly wage',
      placeholder: 'Min. wage',
      unit: '/h+',
      tag: '{{wage}} or more',
    },
    role: {
      title: 'Role',
      label: 'Show shifts for',
      hint: 'You can apply only for shifts that match your qualification.',
    },
    shiftCount: '{{total}} shifts',
    shiftCount_one: '1 shift',
    locating: 'Finding your location…',
    fallback: {
      denied: 'Location access is off, so this shows your home prefecture, {{prefecture}}.',
      outside_japan:
        'You seem to be outside Japan, so this shows your home prefecture, {{prefecture}}.',
      unavailable:
        "We couldn't find your location, so this shows your home prefecture, {{prefecture}}.",
      not_set: 'No location is set, so this shows your home prefecture, {{prefecture}}.',
    },
    empty: {
      title: 'No shifts match. Widen the radius or add days.',
      changeArea: 'Change search area',
      searchAllDates: 'Search all dates',
      clearFilters: 'Clear filters',
    },
    map: {
      clinicLocation: 'Map showing {{name}}',
      pin: '{{name}}, {{count}} shifts, up to {{wage}}',
      pin_one: '{{name}}, 1 shift, {{wage}}',
      summary: '{{shifts}} at {{count}} clinics',
      summary_one: '{{shifts}} at 1 clinic',
      partial: 'Showing {{pinCount}} of {{total}} clinics.\nZoom in to see more.',
      emptyRegion: 'No results in this part of the map',
      showAll: 'Show all results',
    },
    clinic: {
      title: 'Shifts at this clinic',
      empty: 'This clinic no longer has shifts that match.',
      backToMap: 'Back to the map',
    },
  },
  ja: {
    views: { list: 'リスト', map: '地図' },
    prefecture: '都道府県',
    ownArea: 'いつものエリア',
    date: '日付',
    anyDate: '指定なし',
    minWage: {
      label: '時給の下限',
      placeholder: '時給の下限',
      unit: '以上',
      tag: '{{wage}}以上',
    },
    role: {
      title: '職種',
      label: '表示する職種',
      hint: '応募できるのは、登録した資格と同じ職種の募集のみです。',
    },
    shiftCount: '{{total}}件の募集',
    locating: '現在地を確認しています…',
    fallback: {
      denied: '位置情報がオフのため、お住まいの{{prefecture}}の募集を表示しています。',
      outside_japan: '現在地が日本国外のため、お住まいの{{prefecture}}の募集を表示しています。',
      unavailable: '現在地を取得できないため、お住まいの{{prefecture}}の募集を表示しています。',
      not_set: '位置が未設定のため、お住まいの{{prefecture}}の募集を表示しています。',
    },
    empty: {
      title: '条件に合う募集がありません。\n範囲や日付を広げてみてください。',
      changeArea: '探すエリアを変更',
      searchAllDates: 'すべての日付で探す',
      clearFilters: '条件をクリア',
    },
    map: {
      clinicLocation: '{{name}}の地図',
      pin: '{{name}}、募集{{count}}件、最高{{wage}}',
      summary: '{{count}}医院・{{shifts}}',
      partial: '{{total}}医院中{{pinCount}}医院を表示中\n拡大するとさらに表示されます',
      emptyRegion: 'この範囲に検索結果はありません',
      showAll: '検索結果の全体を表示',
    },
    clinic: {
      title: 'この医院の募集',
      empty: 'この医院の条件に合う募集は終了しました。',
      backToMap: '地図に戻る',
    },
  },
});
