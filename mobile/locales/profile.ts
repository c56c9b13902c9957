import { defineMessages } from '@/locales/defineMessages';
import { verification } from '@/locales/verification';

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
    homePrefecture: 'Home prefecture',
    clinicName: 'Clinic name',
    prefecture: 'Prefecture',
    address: 'Address',
    addressHint: 'From the city or ward onward, with the building and floor.',
    coordinates: 'Latitude and longitude',
    coordinatesHint: 'Paste them from a map app, or use the button below while at the clinic.',
    edit: { worker: 'Edit profile', clinic: 'Edit clinic details' },
    editHint: 'Name, desired wage and search area',
    workerTitle: 'Profile',
    desiredWageShort: 'Desired wage',
    rating: 'Rating',
    views: 'Views, last 30 days',
    favouriteCount: 'Times favourited',
    atYourClinic: 'At your clinic',
    record: {
      title: 'Work record',
      completed: 'Completed shifts',
      lateCancellations: 'Late cancellations',
      noShows: 'No-shows',
      times: '{{count}}',
      hint: 'A cancellation is late when it is made less than 24 hours before the start.',
    },
    photo: {
      title: 'Profile photo',
      change: 'Change profile photo',
      hint: 'Only the clinics you apply to can see it.',
      choose: 'Choose a photo',
      remove: 'Remove photo',
    },
    clinicPhotos: {
      title: 'Photos',
      hint: 'Up to {{max}} appear on your postings. The entrance and a treatment room help most.',
      photo: 'Clinic photo {{position}}',
      add: 'Add a photo',
      remove: 'Remove photo {{position}}',
      removeTitle: 'Remove this photo?',
      removeMessage: 'It will no longer appear on your postings.',
    },
    favourites: {
      title: 'Favourites',
      hint: 'People you can invite to a shift',
      tag: 'Favourite',
      add: 'Add to favourites',
      remove: 'Remove from favourites',
      empty: 'No favourites yet',
      emptyHint:
        'Add people from their profile or from Worked shifts, then invite them to your postings.',
    },
    wage: {
      title: 'Suggested hourly wage',
      areas: { radius: 'within {{radiusKm}} km', prefecture: 'in {{prefecture}}' },
      explanations: {
        medianOnly:
          'Clinics {{area}} pay a median of {{median}} for your role, and completed shifts and good reviews will add to that.',
        experience:
          'Clinics {{area}} pay a median of {{median}} for your role, and your {{shiftCount}} completed shifts add {{experiencePercent}}%.',
        experienceAndRating:
          'Clinics {{area}} pay a median of {{median}} for your role; your {{shiftCount}} completed shifts add {{experiencePercent}}% and your {{rating}} rating adds {{ratingPercent}}%.',
      },
      accept: 'Ask for {{amount}}',
      accepted: 'Your desired wage is now {{amount}}.',
      reached: 'Your desired wage is at or above this.',
      noSuggestion:
        'A suggestion will appear when more clinics near you post shifts for your role.',
    },
    verification: verification.en,
    reverification: {
      title: 'This needs a new check',
      qualification:
        "You'll need to send a document for the new qualification, and can't apply until we approve it. Your waiting applications will be withdrawn.",
      document:
        "If anything has changed, you can't apply or be accepted until we approve it. Your booked shifts stand.",
      clinic:
        "We check a new name, address or location. Until we approve it, you can't post shifts or accept applicants. Booked shifts stand.",
      confirm: 'Continue',
    },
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
    homePrefecture: 'お住まいの都道府県',
    clinicName: '医院名',
    prefecture: '都道府県',
    address: '住所',
    addressHint: '市区町村から、建物名・階数まで入力してください。',
    coordinates: '緯度・経度',
    coordinatesHint: '地図アプリから貼り付けるか、院内で下のボタンを押してください。',
    edit: { worker: 'プロフィールを編集', clinic: '医院情報を編集' },
    editHint: 'お名前・希望時給・探すエリア',
    workerTitle: 'プロフィール',
    desiredWageShort: '希望時給',
    rating: '評価',
    views: '閲覧数\n過去30日間',
    favouriteCount: 'お気に入り\n累計',
    atYourClinic: '当院での実績',
    record: {
      title: '勤務実績',
      completed: '完了した勤務',
      lateCancellations: '直前キャンセル',
      noShows: '無断欠勤',
      times: '{{count}}回',
      hint: '直前キャンセルは、開始まで24時間を切ってからのキャンセルです。',
    },
    photo: {
      title: 'プロフィール写真',
      change: 'プロフィール写真を変更',
      hint: '応募先の医院にのみ表示されます。',
      choose: '写真を選ぶ',
      remove: '写真を削除',
    },
    clinicPhotos: {
      title: '写真',
      hint: '{{max}}枚まで募集に表示されます。入口や診療室の写真がおすすめです。',
      photo: '医院の写真{{position}}',
      add: '写真を追加',
      remove: '写真{{position}}を削除',
      removeTitle: 'この写真を削除しますか？',
      removeMessage: '募集にも表示されなくなります。',
    },
    favourites: {
      title: 'お気に入り',
      hint: '募集に招待できる方',
      tag: 'お気に入り',
      add: 'お気に入りに追加',
      remove: 'お気に入りから外す',
      empty: 'お気に入りはまだいません',
      emptyHint: 'プロフィールや「勤務管理」から追加すると、募集に招待できます。',
    },
    wage: {
      title: 'おすすめの希望時給',
      areas: { radius: '{{radiusKm}}km以内', prefecture: '{{prefecture}}' },
      explanations: {
        medianOnly:
          '{{area}}の同じ職種の相場（中央値）は{{median}}で、勤務と高評価を重ねると、ここに上乗せされます。',
        experience:
          '{{area}}の同じ職種の相場（中央値）{{median}}に、勤務{{shiftCount}}回で{{experiencePercent}}%を上乗せしました。',
        experienceAndRating:
          '{{area}}の同じ職種の相場（中央値）{{median}}に、勤務{{shiftCount}}回で{{experiencePercent}}%、評価{{rating}}で{{ratingPercent}}%を上乗せしました。',
      },
      accept: '希望時給を{{amount}}にする',
      accepted: '希望時給を{{amount}}に変更しました。',
      reached: '今の希望時給は、この金額以上です。',
      noSuggestion: 'お近くで同じ職種の募集が増えると、おすすめの時給を表示します。',
    },
    verification: verification.ja,
    reverification: {
      title: '再確認が必要になります',
      qualification:
        '新しい職種の書類を提出し、確認が完了するまで応募できません。回答待ちの応募は取り下げられます。',
      document:
        '内容を変更した場合、確認が完了するまで応募や採用はできません。確定済みの勤務はそのままです。',
      clinic:
        '医院名・住所・位置を変更すると、運営の確認が完了するまで、募集の掲載と応募者の採用ができません。確定済みの勤務はそのままです。',
      confirm: '続ける',
    },
  },
});
