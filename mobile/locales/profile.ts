import { defineMessages } from '@/locales/defineMessages';

export const profile = defineMessages({
  en: {
    setupTitle: { worker: 'Your profile', clinic: 'Your clinic' },
    setupIntro: {
      worker: 'Clinics see your name, qualification and desired wage when you apply.',
      clinic: 'We check every clinic before it can post shifts.',
    },
    getStarted: 'Get started',
    displayName: 'Name',
    qualification: 'Qualification',
    desiredWage: 'Desired hourly wage',
    yen: 'yen',
    homePrefecture: 'Home prefecture',
    radius: 'Search radius',
    clinicName: 'Clinic name',
    prefecture: 'Prefecture',
    address: 'Address',
    addressHint: 'From the city or ward onward, with the building and floor.',
    coordinates: 'Latitude and longitude',
    coordinatesHint: 'Paste them from a map app, or use the button below while at the clinic.',
  },
  ja: {
    setupTitle: { worker: 'プロフィール登録', clinic: '医院情報の登録' },
    setupIntro: {
      worker: 'お名前・職種・希望時給は、応募先の医院に表示されます。',
      clinic: '運営による確認が完了すると、募集を掲載できます。',
    },
    getStarted: 'はじめる',
    displayName: 'お名前',
    qualification: '職種',
    desiredWage: '希望時給',
    yen: '円',
    homePrefecture: 'お住まいの都道府県',
    radius: '探す範囲',
    clinicName: '医院名',
    prefecture: '都道府県',
    address: '住所',
    addressHint: '市区町村から、建物名・階数まで入力してください。',
    coordinates: '緯度・経度',
    coordinatesHint: '地図アプリから貼り付けるか、院内で下のボタンを押してください。',
  },
});
